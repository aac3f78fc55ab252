"""Scores the shape of an explanation: opening, order, causal links, example and close."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations, islice

from saygist.analysis.scoring.arithmetic import STRUCTURE_WEIGHT
from saygist.analysis.scoring.key_points import KeyPointMatch
from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.tips import Tip, escape_markdown
from saygist.analysis.scoring.topic_profile import TopicProfile

SUBJECT_TOKEN_COUNT = 4
OPENING_TOKEN_COUNT = 25
CLOSING_TOKEN_COUNT = 30
FULL_CAUSAL_LINK_COUNT = 2
# Some pairs of key points are as good in either order.
FULL_ORDERED_PAIR_SHARE = 0.7

_DEFINING_VERB = re.compile(
    r"\b(is|are|was|were|means?|refers?|happens?|describes?|says?|explains?|works?|began|started)\b"
)
_CAUSAL_LINK = re.compile(
    r"\b(because|therefore|since|thus|hence|caus(e|es|ed|ing)|as a result|due to|thanks to"
    r"|(leads?|led|leading) to|(that|which|this) (is why|means|meant|makes|made|lets)|the reason"
    r"|(?<!okay )(?<!ok )(?<!^)(?<!\bis )(?<!\bare )(?<!\bwas )"
    r"so (?!on|much|many|far|yeah)\w+)\b"
)
_EXAMPLE = re.compile(
    r"\b(for (example|instance)|an example|example (is|of|was)|such as|imagine|suppose|picture a"
    r"|think (of|about)|say (you|a|the|i|we|there)|take (a|an)"
    r"|(?<!\band )(?<!\bso )(?<!\bbut )(?<!\bis )like|is like an?|as (in|when|with))\b"
)
_CLOSE = re.compile(
    r"\b(in (short|summary|the end|conclusion|a nutshell|other words)|to sum|overall|ultimately"
    r"|so|(that|which|this) is (\w+ )?(why|how|what)|the (\w+ )?(point|lesson|idea|result|takeaway)"
    r"|bottom line|today|finally|eventually|therefore)\b"
)


@dataclass(frozen=True)
class StructureAssessment:
    """`points` runs from 0 to 10."""

    points: float
    tips: list[Tip]


def assess_structure(
    profile: TopicProfile, speech: Passage, matches: Sequence[KeyPointMatch]
) -> StructureAssessment:
    words = speech.words
    text = " ".join(words)
    causal_links = list(islice(_CAUSAL_LINK.finditer(text), FULL_CAUSAL_LINK_COUNT))
    conveyed = [match for match in matches if match.is_conveyed]
    first_label = escape_markdown(conveyed[0].key_point.label) if conveyed else ""
    # Each criterion is its maximum points, the share earned and the advice for the remainder.
    criteria = [
        (
            2.5,
            _rate_opening(profile, speech, conveyed),
            "**Open with what it is.** Start with one sentence that sums up "
            f"“{escape_markdown(profile.topic.title)}”, then add the detail.",
        ),
        (
            2.5,
            _rate_order(conveyed),
            f"**Build it up in order.** Begin with “{first_label}”, so that each point "
            "rests on the one before.",
        ),
        (
            2.0,
            len(causal_links) / FULL_CAUSAL_LINK_COUNT,
            "**Say why, not just what.** Link your points with “because” or “which means”.",
        ),
        (
            1.5,
            bool(_EXAMPLE.search(text)),
            "**Add an example.** One “for example…” gives your listener something to picture.",
        ),
        (
            1.5,
            bool(_CLOSE.search(" ".join(words[OPENING_TOKEN_COUNT:][-CLOSING_TOKEN_COUNT:]))),
            "**Land the ending.** Keep five seconds for a last line that starts “So, in short…”.",
        ),
    ]
    tips = [
        Tip(points * (1 - share) * STRUCTURE_WEIGHT, advice)
        for points, share, advice in criteria
        if share <= 0.5 and conveyed
    ]
    return StructureAssessment(sum(points * share for points, share, _ in criteria), tips)


def _rate_opening(
    profile: TopicProfile, speech: Passage, conveyed: Sequence[KeyPointMatch]
) -> float:
    """Naming the topic first, or two weaker signs of a definition, earns the full share."""
    title_concepts = {term.concept for term in profile.title.terms}
    title_index = next(
        (term.token_index for term in speech.terms if term.concept in title_concepts), math.inf
    )
    if title_index < SUBJECT_TOKEN_COUNT:
        return 1
    signs = [
        title_index < OPENING_TOKEN_COUNT,
        bool(_DEFINING_VERB.search(speech.join_words(0, OPENING_TOKEN_COUNT))),
        any(match.first_index < OPENING_TOKEN_COUNT for match in conveyed),
    ]
    return min(1, sum(signs) / 2)


def _rate_order(conveyed: Sequence[KeyPointMatch]) -> float:
    """`conveyed` is in the rubric's order. A single point cannot be out of order."""
    pairs = list(combinations([match.first_index for match in conveyed], 2))
    if not pairs:
        return 1
    ordered_share = sum(first <= second for first, second in pairs) / len(pairs)
    return min(1, ordered_share / FULL_ORDERED_PAIR_SHARE)
