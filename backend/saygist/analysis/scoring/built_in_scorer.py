"""The default scorer. It matches a transcript against the topic's rubric, without a model."""

from collections.abc import Sequence
from statistics import fmean

from saygist.analysis.scoring.arithmetic import (
    MAX_SUB_SCORE,
    compute_overall,
    round_sub_score,
    scale_between,
)
from saygist.analysis.scoring.content_tips import (
    NOT_SENTENCES_TIP,
    UNORIGINAL_TIP,
    write_key_point_tips,
    write_mistake_tips,
)
from saygist.analysis.scoring.contracts import (
    Explanation,
    InDepthScore,
    KeyPointResult,
    Mistake,
    MistakeCertainty,
    ScoringTopic,
)
from saygist.analysis.scoring.contradictions import find_contradictions
from saygist.analysis.scoring.corpus import load_corpus
from saygist.analysis.scoring.delivery import assess_delivery
from saygist.analysis.scoring.findings import Finding, get_certainty, is_quoted_from, merge_findings
from saygist.analysis.scoring.key_points import KeyPointMatch, match_key_point
from saygist.analysis.scoring.misconceptions import find_misconceptions
from saygist.analysis.scoring.passage import Passage, Term, build_passage
from saygist.analysis.scoring.quotes import QuoteExtractor
from saygist.analysis.scoring.reference_coverage import measure_reference_coverage
from saygist.analysis.scoring.speech import (
    find_unoriginal_indexes,
    measure_coherence,
    repair_tokens,
)
from saygist.analysis.scoring.structure import assess_structure
from saygist.analysis.scoring.tips import select_tips
from saygist.analysis.scoring.topic_profile import TopicProfile, load_library_profiles
from saygist.analysis.text.tokens import tokenize_text

FULL_WORD_COUNT = 70
FULL_KEY_POINT_CREDIT = 0.95
OTHER_TOPIC_FOCUS, OWN_TOPIC_FOCUS = 0.3, 0.7
NO_RELEVANCE_CONTENT, FULL_RELEVANCE_CONTENT = 0.05, 0.7
# Several false claims leave a listener misinformed, whatever else was said.
FURTHER_MISTAKE_CONTENT_FACTOR = 0.55
ACCURACY_PENALTIES = {MistakeCertainty.ERROR: 4, MistakeCertainty.DOUBT: 2}


class BuiltInScorer:
    def __init__(self) -> None:
        self._corpus = load_corpus()
        self._library_profiles = load_library_profiles()

    def score_explanation(self, topic: ScoringTopic, explanation: Explanation) -> InDepthScore:
        profile = self._library_profiles.get(topic.title)
        if profile is None or profile.topic != topic:
            profile = TopicProfile(topic, self._corpus)
        tokens = tokenize_text(explanation.transcript)
        speech = build_passage(explanation.transcript, repair_tokens(profile, tokens))
        coherence = measure_coherence(self._corpus, speech)
        validity = coherence * _rate_focus(profile, speech)
        unoriginal_indexes = find_unoriginal_indexes(profile, speech)
        original_word_count = len(speech.tokens) - len(unoriginal_indexes)

        quotes = QuoteExtractor(speech, self._corpus.word_order)
        findings = _find_mistakes(profile, speech) if validity else []
        mistakes = [_describe_mistake(topic, quotes, finding) for finding in findings]
        terms = (
            _select_credited_terms(profile, speech, unoriginal_indexes, findings)
            if validity
            else []
        )
        matches = [match_key_point(point, quotes, terms) for point in profile.key_points]
        key_points = [_describe_key_point(quotes, match) for match in matches]

        content = validity * _rate_content(matches, original_word_count, len(mistakes))
        # Saying nothing false, in good order, earns credit only as far as it is on the topic.
        relevance = scale_between(content, NO_RELEVANCE_CONTENT, FULL_RELEVANCE_CONTENT)
        penalty = sum(ACCURACY_PENALTIES[mistake.certainty] for mistake in mistakes)
        structure = assess_structure(profile, speech, matches)
        delivery = assess_delivery(explanation, tokens)

        informativeness = round_sub_score(MAX_SUB_SCORE * content)
        accuracy = round_sub_score(MAX_SUB_SCORE * relevance - penalty)
        structure_score = round_sub_score(structure.points * relevance)
        tips = [
            *([NOT_SENTENCES_TIP] if coherence < 0.5 else []),
            *([UNORIGINAL_TIP] if len(unoriginal_indexes) > original_word_count else []),
            *write_mistake_tips(mistakes),
            *write_key_point_tips(topic.title, key_points),
            *structure.tips,
            *delivery.tips,
        ]
        return InDepthScore(
            informativeness=informativeness,
            accuracy=accuracy,
            structure=structure_score,
            delivery=delivery.score,
            overall=compute_overall(informativeness, accuracy, structure_score, delivery.score),
            reference_coverage=measure_reference_coverage(profile.title, profile.summary, speech),
            key_points=key_points,
            misconceptions=mistakes,
            tips=select_tips(tips, topic.title),
            follow_up_question=_choose_follow_up_question(topic, matches),
            delivery_metrics=delivery.metrics,
        )


def _rate_focus(profile: TopicProfile, speech: Passage) -> float:
    """Returns 0 when `speech` explains another topic of the library."""
    if profile.topic.rubric is None:
        return 1
    concepts = (term.concept for term in speech.terms)
    focus = profile.corpus.measure_focus(profile.topic.title, concepts)
    return scale_between(focus, OTHER_TOPIC_FOCUS, OWN_TOPIC_FOCUS)


def _rate_content(matches: Sequence[KeyPointMatch], word_count: int, mistake_count: int) -> float:
    credit = fmean([match.credit for match in matches] or [0]) / FULL_KEY_POINT_CREDIT
    length_limit = scale_between(word_count, 0, FULL_WORD_COUNT)
    return min(credit, length_limit) * FURTHER_MISTAKE_CONTENT_FACTOR ** max(0, mistake_count - 1)


def _find_mistakes(profile: TopicProfile, speech: Passage) -> list[Finding]:
    findings = [*find_misconceptions(profile, speech), *find_contradictions(profile, speech)]
    return merge_findings(
        item for item in findings if not is_quoted_from(profile.summary, speech, item)
    )


def _select_credited_terms(
    profile: TopicProfile,
    speech: Passage,
    unoriginal_indexes: set[int],
    findings: Sequence[Finding],
) -> list[Term]:
    excluded_indexes = unoriginal_indexes.union(
        *(range(finding.first_index, finding.last_index + 1) for finding in findings)
    )
    terms = [*speech.terms, *profile.keyword_index.find_terms(speech)]
    credited_terms = (term for term in terms if term.token_index not in excluded_indexes)
    return sorted(credited_terms, key=lambda term: term.token_index)


def _describe_mistake(topic: ScoringTopic, quotes: QuoteExtractor, finding: Finding) -> Mistake:
    return Mistake(
        quote=quotes.extract_clause(finding.first_index, finding.last_index),
        correction=finding.correction,
        certainty=get_certainty(topic),
    )


def _describe_key_point(quotes: QuoteExtractor, match: KeyPointMatch) -> KeyPointResult:
    quote = quotes.extract_quote(match.first_index, match.last_index) if match.is_conveyed else None
    return KeyPointResult(label=match.key_point.label, quote=quote)


def _choose_follow_up_question(topic: ScoringTopic, matches: Sequence[KeyPointMatch]) -> str:
    if not matches:
        return f"How would you explain “{topic.title}” to a friend?"
    return min(matches, key=lambda match: match.credit).key_point.follow_up_question
