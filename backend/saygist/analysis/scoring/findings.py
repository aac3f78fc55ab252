from collections.abc import Iterable
from typing import NamedTuple

from saygist.analysis.scoring.contracts import MistakeCertainty, ScoringTopic
from saygist.analysis.scoring.passage import Passage

QUOTATION_MARGIN_TOKEN_COUNT = 5


class Finding(NamedTuple):
    """A false claim between two token indexes of the transcript, both inclusive."""

    first_index: int
    last_index: int
    correction: str


def get_certainty(topic: ScoringTopic) -> MistakeCertainty:
    """Only an authored rubric is reliable enough to call a claim an error."""
    return MistakeCertainty.ERROR if topic.rubric else MistakeCertainty.DOUBT


def is_quoted_from(source: Passage, speech: Passage, finding: Finding) -> bool:
    """Tells whether the finding and the words around it occur in `source`, word for word."""
    start = finding.first_index - QUOTATION_MARGIN_TOKEN_COUNT
    end = finding.last_index + QUOTATION_MARGIN_TOKEN_COUNT + 1
    return speech.join_words(start, end) in source.join_words(0, len(source.tokens))


def merge_findings(findings: Iterable[Finding]) -> list[Finding]:
    """Keeps the first of the findings that overlap or share a correction, in transcript order."""
    kept: list[Finding] = []
    for finding in findings:
        if not any(
            finding.correction == other.correction
            or (finding.first_index <= other.last_index and other.first_index <= finding.last_index)
            for other in kept
        ):
            kept.append(finding)
    return sorted(kept)
