"""Ranks advice by the points of the overall score that following it would gain."""

import re
from collections.abc import Iterable
from typing import NamedTuple

MIN_TIP_COUNT = 2
MAX_TIP_COUNT = 4

_MARKDOWN_SYNTAX = re.compile(r"[\\`*_\[\]<>~&|#]")


class Tip(NamedTuple):
    """`markdown` is shown to the user. `gain` is an estimate in points of the overall score."""

    gain: float
    markdown: str


# These complete the list for an explanation with fewer than two faults.
_NEXT_STEP_TIPS = [
    "**Go one level deeper.** Answer the follow-up question aloud, without looking anything up.",
    "**Make it stick.** Explain “{title}” again in a few days, with a different example.",
]


def escape_markdown(text: str) -> str:
    """Makes `text` literal inside one line of Markdown."""
    return _MARKDOWN_SYNTAX.sub(r"\\\g<0>", " ".join(text.split()))


def select_tips(tips: Iterable[Tip], title: str) -> list[str]:
    ranked = [tip.markdown for tip in sorted(tips, key=lambda tip: -tip.gain)][:MAX_TIP_COUNT]
    next_steps = [tip.format(title=escape_markdown(title)) for tip in _NEXT_STEP_TIPS]
    return ranked + next_steps[: max(0, MIN_TIP_COUNT - len(ranked))]
