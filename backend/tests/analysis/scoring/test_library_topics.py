"""Scores each built-in topic's own summary, and transcripts that explain nothing."""

import re

import pytest

from saygist.analysis.scoring.built_in_scorer import BuiltInScorer
from saygist.analysis.scoring.contracts import Explanation, ScoringTopic
from saygist.analysis.scoring.topic_profile import load_library_profiles
from saygist.content.library import load_topics_by_id
from tests.analysis.scoring import degenerate_transcripts
from tests.analysis.scoring.factories import PASSING_SCORE, WORDS_PER_SECOND, score_transcript

# No shorter recording escapes the penalty for leaving the minute unused.
MIN_DURATION_SECONDS = 45


def score_each_topic(write_transcript):
    scorer = BuiltInScorer()
    scores = {}
    for topic in load_topics_by_id().values():
        transcript = re.sub(r"[,.;:?!](?=\s|$)", "", write_transcript(topic)).lower()
        duration_sec = max(MIN_DURATION_SECONDS, len(transcript.split()) / WORDS_PER_SECOND)
        scores[topic.id] = scorer.score_explanation(
            ScoringTopic.model_validate(topic),
            Explanation(transcript=transcript, duration_sec=duration_sec),
        )
    return scores


def test_the_spoken_reference_summary_passes_without_mistakes():
    scores = score_each_topic(lambda topic: topic.reference_summary)

    assert [key for key, score in scores.items() if score.overall < PASSING_SCORE] == []
    assert [key for key, score in scores.items() if score.misconceptions] == []


def test_a_misconception_said_in_full_is_flagged_beside_its_correction():
    topic = load_library_profiles()["How vaccines work"].topic

    score = score_transcript(f"{topic.reference_summary} The vaccine gives you the disease.", topic)

    assert [item.quote for item in score.misconceptions] == ["The vaccine gives you the disease"]


def test_no_misconception_wording_differs_from_a_true_statement_only_by_stop_words():
    def join_terms(passage):
        return "".join(f"<{term.concept} {term.is_negated}>" for term in passage.terms)

    ambiguous_wordings = [
        wording.passage.text
        for profile in load_library_profiles().values()
        for claim in profile.false_claims
        for wording in claim.wordings
        for statement in profile.statements.passages
        if len(wording.passage.terms) > 1
        and statement.text != claim.correction
        and join_terms(wording.passage) in join_terms(statement)
    ]

    assert ambiguous_wordings == []


def test_a_topic_that_shares_a_library_title_is_scored_against_its_own_summary():
    title = next(iter(load_topics_by_id().values())).title
    topic = ScoringTopic(title=title, reference_summary="Owls hunt mice at night.")

    score = score_transcript("owls hunt mice at night", topic)

    assert [point.label for point in score.key_points] == ["Owls hunt mice at night"]


@pytest.mark.parametrize(
    "write_transcript",
    [
        degenerate_transcripts.list_keywords,
        degenerate_transcripts.shuffle_summary,
        degenerate_transcripts.repeat_longest_sentence,
        degenerate_transcripts.get_summary_of_other_subject,
        degenerate_transcripts.read_guide_questions,
        degenerate_transcripts.negate_each_sentence,
    ],
)
def test_a_degenerate_transcript_never_passes(write_transcript):
    scores = score_each_topic(write_transcript)

    assert [key for key, score in scores.items() if score.overall >= PASSING_SCORE] == []
