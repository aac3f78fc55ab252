import pytest

from saygist.analysis.scoring.contracts import MistakeCertainty
from tests.analysis.scoring.factories import (
    CORRECTION,
    GOOD_TRANSCRIPT,
    make_topic,
    score_transcript,
)

MISCONCEPTION = "the vaccine stays in your blood and kills the virus"


def score_with_claim(claim, topic=None):
    return score_transcript(f"{GOOD_TRANSCRIPT} and {claim}", topic)


def test_a_correct_explanation_has_no_mistakes():
    assert score_transcript().misconceptions == []


def test_a_misconception_is_quoted_and_corrected():
    [mistake] = score_with_claim(MISCONCEPTION).misconceptions

    assert (mistake.quote, mistake.correction) == (MISCONCEPTION, CORRECTION)
    assert mistake.certainty is MistakeCertainty.ERROR


def test_a_misconception_lowers_accuracy_and_is_the_first_tip():
    score = score_with_claim(MISCONCEPTION)

    assert score.accuracy <= score_transcript().accuracy - 4
    assert CORRECTION in score.tips[0]


@pytest.mark.parametrize(
    "claim",
    [
        f"a lot of people think {MISCONCEPTION}",
        f"it's a myth that {MISCONCEPTION}",
        f"it is not true that {MISCONCEPTION}",
        f"you might think {MISCONCEPTION}",
        f"{MISCONCEPTION} well no that's wrong",
        "the vaccine doesn't stay in your blood or kill the virus",
    ],
)
def test_a_refuted_misconception_is_not_flagged(claim):
    assert score_with_claim(claim).misconceptions == []


@pytest.mark.parametrize(
    ("claim", "expected_correction"),
    [
        ("your body does not produce antibodies that fit the germ", "produces antibodies"),
        ("it is not true that protection can fade so you need a booster", "Protection can fade"),
        ("the second response is slower than the first", "faster than the first"),
        ("jenner tested the smallpox vaccine in eighteen ninety six", "1796"),
    ],
    ids=["negated", "denied", "reversed", "wrong year"],
)
def test_a_contradicted_statement_is_corrected(claim, expected_correction):
    [mistake] = score_with_claim(claim).misconceptions

    assert expected_correction in mistake.correction


@pytest.mark.parametrize(
    "claim",
    [
        "jenner tested the smallpox vaccine in seventeen ninety six",
        "jenner tested the smallpox vaccine in the seventeen nineties",
        "if your body does not produce antibodies that fit the germ you stay ill",
        "your body not only produces antibodies that fit the germ",
    ],
    ids=["spoken year", "decade", "supposition", "not only"],
)
def test_a_compatible_claim_is_not_flagged(claim):
    assert score_with_claim(claim).misconceptions == []


def test_a_contradiction_of_imported_notes_is_only_a_doubt():
    topic = make_topic(rubric=None)

    score = score_with_claim("jenner tested the smallpox vaccine in 1896", topic)

    assert [mistake.certainty for mistake in score.misconceptions] == [MistakeCertainty.DOUBT]
    assert any(tip.startswith("**Check this") for tip in score.tips)
