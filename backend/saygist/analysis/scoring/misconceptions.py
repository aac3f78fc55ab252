"""Finds the rubric's misconceptions among the claims that a transcript asserts."""

from collections.abc import Iterator

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.stance import is_refuted
from saygist.analysis.scoring.topic_profile import TopicProfile, parse_topic_text

MIN_RECALL = 0.8


def find_misconceptions(profile: TopicProfile, speech: Passage) -> Iterator[Finding]:
    for misconception in profile.misconceptions:
        for text in misconception.wordings:
            wording = parse_topic_text(text)
            weights = {
                (term.concept, term.is_negated): profile.get_weight(term.concept)
                for term in wording.terms
            }
            hits = [term for term in speech.terms if (term.concept, term.is_negated) in weights]
            for first in hits:
                window = [
                    term
                    for term in hits
                    if 0 <= term.token_index - first.token_index < len(wording.tokens) + 3
                ]
                matched = {(term.concept, term.is_negated) for term in window}
                recall = sum(weights[claim] for claim in matched) / sum(weights.values())
                span = first.token_index, window[-1].token_index
                if len(matched) > 2 and recall >= MIN_RECALL and not is_refuted(speech, *span):
                    yield Finding(*span, misconception.correction)
