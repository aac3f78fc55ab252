"""The tips on what an explanation says."""

from collections.abc import Sequence

from saygist.analysis.scoring.contracts import KeyPointResult, Mistake, MistakeCertainty
from saygist.analysis.scoring.tips import Tip, escape_markdown

MAX_MISTAKE_TIP_COUNT = 2
ERROR_GAIN = 30
DOUBT_GAIN = 8
# Informativeness is worth 30 points of the overall score.
ALL_KEY_POINTS_GAIN = 30
# While most key points are missing, they limit accuracy and structure too.
ALL_CONTENT_GAIN = 80

NOT_SENTENCES_TIP = Tip(
    100,
    "**Talk it through in sentences.** We heard words, but not how they connect. "
    "Imagine telling a friend who has never met the idea.",
)
UNORIGINAL_TIP = Tip(
    90,
    "**Answer in your own words.** Most of this repeated the guiding questions or an earlier "
    "sentence. Give each question one sentence of answer.",
)


def write_mistake_tips(mistakes: Sequence[Mistake]) -> list[Tip]:
    return [
        Tip(ERROR_GAIN, f"**Put one thing right.** {escape_markdown(mistake.correction)}")
        if mistake.certainty is MistakeCertainty.ERROR
        else Tip(
            DOUBT_GAIN, f"**Check this against your notes.** {escape_markdown(mistake.correction)}"
        )
        for mistake in mistakes[:MAX_MISTAKE_TIP_COUNT]
    ]


def write_key_point_tips(title: str, key_points: Sequence[KeyPointResult]) -> list[Tip]:
    labels = [escape_markdown(point.label) for point in key_points if point.quote is None]
    if not labels:
        return []
    is_mostly_missed = len(labels) > len(key_points) / 2
    gain = (ALL_CONTENT_GAIN if is_mostly_missed else ALL_KEY_POINTS_GAIN) / len(key_points)
    if len(labels) == len(key_points):
        headings = [
            f"**Get to the heart of “{escape_markdown(title)}”.** Start from this:",
            "**Then build on it.** The next idea is:",
        ]
    else:
        headings = ["**Add a missing piece.** We didn’t hear:", "**Round it out.** Also mention:"]
    return [
        Tip(gain, f"{heading} “{label}”.") for heading, label in zip(headings, labels, strict=False)
    ]
