import pytest

from saygist.analysis.scoring.contracts import MistakeCertainty
from saygist.content.models import Misconception
from tests.analysis.scoring.factories import (
    CORRECTION,
    GOOD_TRANSCRIPT,
    OPENING,
    make_key_point,
    make_topic,
    score_transcript,
)

MISCONCEPTION = "the vaccine stays in your blood and kills the virus"
WRONG_YEAR = "jenner tested the smallpox vaccine in 1896"


def score_with_claim(claim, topic=None):
    return score_transcript(f"{GOOD_TRANSCRIPT} and {claim}", topic)


def test_a_correct_explanation_has_no_mistakes():
    assert score_transcript().misconceptions == []


def test_a_misconception_is_quoted_and_corrected():
    [mistake] = score_with_claim(MISCONCEPTION).misconceptions

    assert (mistake.quote, mistake.correction) == (MISCONCEPTION, CORRECTION)
    assert mistake.certainty is MistakeCertainty.ERROR


def test_the_quote_of_a_mistake_excludes_the_next_clause():
    claim = "the vaccine kills the virus when it arrives"

    [mistake] = score_with_claim(f"{claim} and doctors give it to babies").misconceptions

    assert mistake.quote == claim


@pytest.mark.parametrize("opener", ["also", "like"])
def test_a_word_that_opens_a_misconception_does_not_hedge_it(opener):
    score = score_with_claim(f"{opener} vaccines are a medicine that destroys the infection")

    assert [mistake.correction for mistake in score.misconceptions] == [CORRECTION]


def test_like_as_a_filler_does_not_hedge_a_misconception():
    score = score_with_claim("the vaccine like kills the virus when it arrives")

    assert [mistake.correction for mistake in score.misconceptions] == [CORRECTION]


def test_a_misconception_costs_four_points_of_accuracy():
    assert score_with_claim(MISCONCEPTION).accuracy == score_transcript().accuracy - 4


def test_a_misconception_is_the_first_tip():
    assert CORRECTION in score_with_claim(MISCONCEPTION).tips[0]


def test_a_second_mistake_lowers_informativeness():
    score = score_with_claim(f"{MISCONCEPTION} and {WRONG_YEAR}")

    assert score.informativeness < score_with_claim(MISCONCEPTION).informativeness


def test_the_words_of_a_mistake_convey_no_key_point():
    score = score_transcript(
        f"{OPENING} and your body does not produce antibodies that fit the germ"
    )

    assert score.key_points[1].quote is None


@pytest.mark.parametrize(
    "claim",
    [
        f"a lot of people think {MISCONCEPTION}",
        f"it's a myth that {MISCONCEPTION}",
        f"it is not true that {MISCONCEPTION}",
        f"you might think {MISCONCEPTION}",
        f"{MISCONCEPTION} well no that's wrong",
        f"the story that {MISCONCEPTION} is a myth",
        f"people ask whether {MISCONCEPTION}",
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
        "jenner tested the smallpox vaccine in ninety six",
        "jenner tested the smallpox vaccine in about seventeen eighty",
        "if your body does not produce antibodies that fit the germ you stay ill",
        "your body not only produces antibodies that fit the germ",
    ],
    ids=["spoken year", "decade", "short year", "approximate year", "supposition", "not only"],
)
def test_a_compatible_claim_is_not_flagged(claim):
    assert score_with_claim(claim).misconceptions == []


def test_a_contradiction_of_imported_notes_is_only_a_doubt():
    topic = make_topic(rubric=None)

    score = score_with_claim(WRONG_YEAR, topic)

    assert [mistake.certainty for mistake in score.misconceptions] == [MistakeCertainty.DOUBT]
    assert any(tip.startswith("**Check this") for tip in score.tips)


def test_a_doubt_costs_two_points_of_accuracy():
    topic = make_topic(rubric=None)

    assert (
        score_with_claim(WRONG_YEAR, topic).accuracy == score_transcript(topic=topic).accuracy - 2
    )


@pytest.mark.parametrize(("bone_count", "expected_mistake_count"), [(200, 0), (400, 1)])
def test_a_quantity_may_be_rounded_but_not_doubled(bone_count, expected_mistake_count):
    topic = make_topic(rubric=None, reference_summary="The adult human skeleton has 206 bones.")

    score = score_with_claim(f"the adult human skeleton has {bone_count} bones", topic)

    assert len(score.misconceptions) == expected_mistake_count


@pytest.mark.parametrize(
    ("wording", "statement", "claim"),
    [
        (
            "a stack gives back the oldest item",
            "a stack returns the newest item",
            "a stack gives back the newest item",
        ),
        (
            "heat flows from cold to hot",
            "heat always flows from a hot object to a cold one",
            "heat flows from the hot end to the cold end",
        ),
        (
            "plants are the consumers",
            "plants are producers of food",
            "plants are the producers and animals are the consumers",
        ),
        (
            "the clouds from cooling towers are pollution",
            "the plume is water",
            "the clouds from cooling towers aren't smoke",
        ),
        (
            "a panic attack is a heart attack",
            "panic makes the heart race",
            "a panic attack can feel like a heart attack",
        ),
        (
            "the mean is best for skewed incomes",
            "the median is best for skewed incomes",
            "the median is best for skewed incomes",
        ),
    ],
    ids=["false term absent", "terms swapped", "two clauses", "predicate denied", "hedged", "mean"],
)
def test_a_true_claim_is_distinguished_from_a_similar_misconception(wording, statement, claim):
    topic = make_topic()
    topic.rubric.key_points.append(make_key_point("A further point", statement))
    topic.rubric.misconceptions.append(Misconception(wordings=[wording], correction="Not so."))

    assert score_with_claim(claim, topic).misconceptions == []
    assert score_with_claim(wording, topic).misconceptions != []


@pytest.mark.parametrize(
    ("statement", "claim"),
    [
        (
            "The first government was too weak to raise taxes.",
            "the government was weak it could not raise taxes",
        ),
        (
            "It harms concentration, and people feel worthless.",
            "you can't concentrate and people feel worthless",
        ),
        (
            "At the end is a tiny gap, the synapse.",
            "it is all or nothing at the end is a tiny gap the synapse",
        ),
        (
            "America feared communism would spread across Asia.",
            "the north was communist and the south wasn't america feared communism would spread",
        ),
    ],
    ids=["too ... to", "next clause", "all or nothing", "previous clause"],
)
def test_a_negation_that_agrees_with_the_statement_is_not_flagged(statement, claim):
    topic = make_topic(reference_summary=statement, rubric=None)

    assert score_with_claim(claim, topic).misconceptions == []
