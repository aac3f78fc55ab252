"""Scores pace, pauses, fillers, repetition and use of the minute from measured values."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from saygist.analysis.scoring.arithmetic import (
    DELIVERY_WEIGHT,
    MAX_SUB_SCORE,
    round_half_up,
    round_sub_score,
    scale_between,
)
from saygist.analysis.scoring.contracts import DeliveryMetrics, Explanation
from saygist.analysis.scoring.tips import Tip
from saygist.analysis.text.stop_words import HESITATIONS, parse_words
from saygist.analysis.text.tokens import Token

MIN_WORDS_PER_MINUTE = 110
MAX_WORDS_PER_MINUTE = 180
HARMLESS_FILLERS_PER_MINUTE = 5
HARMFUL_FILLERS_PER_MINUTE = 12
MIN_DURATION_SECONDS = 45
REPEATED_PHRASE_LENGTH = 5

_FILLER_WORDS = HESITATIONS | parse_words("basically literally yeah kinda sorta")
_FILLER_PAIRS = {("you", "know"), ("i", "mean"), ("i", "guess")}
# These words are fillers only where they cannot compare or classify: "it is, like, kind of big".
_AMBIGUOUS_FILLER_CONTEXTS = {
    "like": HESITATIONS | parse_words("and so but because of to in for with"),
    "kind of": parse_words("is was are just it they you like and"),
    "sort of": parse_words("is was are just it they you like and"),
}
_FILLER_OPENINGS = _FILLER_WORDS.union(
    (first for first, _ in _FILLER_PAIRS),
    (phrase.split()[0] for phrase in _AMBIGUOUS_FILLER_CONTEXTS),
)
_WORDS_BEFORE_LITERAL_YOU_KNOW = parse_words("do did if as what when once how let lets")


@dataclass(frozen=True)
class DeliveryAssessment:
    score: int
    metrics: DeliveryMetrics
    tips: list[Tip]


def assess_delivery(explanation: Explanation, tokens: Sequence[Token]) -> DeliveryAssessment:
    words = [token.word for token in tokens]
    fillers = _count_fillers(words)
    minutes = max(explanation.duration_sec, 1) / 60
    spoken_words = [w for w in explanation.transcript.lower().split() if w not in HESITATIONS]
    metrics = DeliveryMetrics(
        words_per_minute=round_half_up(len(spoken_words) / minutes),
        filler_count=fillers.total(),
        long_pause_count=explanation.long_pause_count,
        duration_sec=explanation.duration_sec,
    )
    penalties = [
        _assess_pace(metrics.words_per_minute),
        _assess_fillers(fillers, minutes),
        _assess_pauses(metrics.long_pause_count),
        _assess_repetition(len(find_repeated_indexes(words)) / max(1, len(words))),
        _assess_duration(metrics.duration_sec),
    ]
    score = round_sub_score(MAX_SUB_SCORE - sum(points for points, _ in penalties))
    tips = [Tip(points * DELIVERY_WEIGHT, advice) for points, advice in penalties if points >= 0.5]
    return DeliveryAssessment(score if words else 0, metrics, tips)


def find_repeated_indexes(words: Sequence[str]) -> set[int]:
    """Returns the indexes of the words in each phrase that was already said."""
    phrases = zip(*(words[offset:] for offset in range(REPEATED_PHRASE_LENGTH)), strict=False)
    first_indexes: dict[tuple[str, ...], int] = {}
    indexes: set[int] = set()
    for start, phrase in enumerate(phrases):
        if first_indexes.setdefault(phrase, start) < start:
            indexes.update(range(start, start + REPEATED_PHRASE_LENGTH))
    return indexes


def _count_fillers(words: Sequence[str]) -> Counter[str]:
    fillers: Counter[str] = Counter()
    for previous, word, following in zip(["", *words], words, [*words[1:], ""], strict=False):
        if word not in _FILLER_OPENINGS:
            continue
        phrase = f"{word} of" if following == "of" else word
        if word in _FILLER_WORDS:
            fillers[word] += 1
        elif (word, following) in _FILLER_PAIRS and previous not in _WORDS_BEFORE_LITERAL_YOU_KNOW:
            fillers[f"{'I' if word == 'i' else word} {following}"] += 1
        elif previous in _AMBIGUOUS_FILLER_CONTEXTS.get(phrase, ()):
            fillers[phrase] += 1
    return fillers


def _assess_pace(words_per_minute: int) -> tuple[float, str]:
    if words_per_minute < MIN_WORDS_PER_MINUTE:
        return (
            6 * scale_between(words_per_minute, MIN_WORDS_PER_MINUTE, 30),
            f"**Pick up the pace a little.** You spoke at {words_per_minute} words a minute; "
            "about 140 is easy to follow. Knowing your first sentence before you start helps.",
        )
    return (
        5 * scale_between(words_per_minute, MAX_WORDS_PER_MINUTE, 260),
        f"**Slow down a little.** You spoke at {words_per_minute} words a minute; "
        "about 140 gives each idea time to land.",
    )


def _assess_fillers(fillers: Counter[str], minutes: float) -> tuple[float, str]:
    rate = fillers.total() / minutes
    most_frequent = max(fillers, key=fillers.__getitem__, default="")
    return (
        3 * scale_between(rate, HARMLESS_FILLERS_PER_MINUTE, HARMFUL_FILLERS_PER_MINUTE),
        f"**Swap fillers for a breath.** We heard {fillers.total()}, most often "
        f"“{most_frequent}”. A short silence sounds more confident.",
    )


def _assess_pauses(long_pause_count: int) -> tuple[float, str]:
    return (
        3 * scale_between(long_pause_count, 1, 5),
        f"**Plan your route first.** You paused {long_pause_count} times for two seconds or more. "
        "Pick three points before you record, so you always know what comes next.",
    )


def _assess_repetition(repeated_share: float) -> tuple[float, str]:
    return (
        8 * scale_between(repeated_share, 0.1, 0.7),
        f"**Say each thing once.** About {repeated_share:.0%} of your words repeated an earlier "
        "phrase. Spend that time on a new point.",
    )


def _assess_duration(duration_sec: float) -> tuple[float, str]:
    return (
        5 * scale_between(duration_sec, MIN_DURATION_SECONDS, 10),
        f"**Use the whole minute.** You stopped after {round_half_up(duration_sec)} seconds, "
        "so there was room for another point or an example.",
    )
