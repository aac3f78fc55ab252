import pytest

from saygist.analysis.scoring.delivery import assess_delivery
from saygist.analysis.text.tokens import tokenize_text
from tests.analysis.scoring.factories import make_explanation


def make_words(word_count):
    return " ".join(f"word{index}" for index in range(word_count))


def assess_transcript(transcript, duration_sec=60, long_pause_count=0):
    explanation = make_explanation(
        transcript, duration_sec=duration_sec, long_pause_count=long_pause_count
    )
    return assess_delivery(explanation, tokenize_text(transcript))


@pytest.mark.parametrize("word_count", [110, 180])
def test_a_comfortable_pace_has_no_penalty(word_count):
    delivery = assess_transcript(make_words(word_count))

    assert (delivery.score, delivery.tips) == (10, [])


@pytest.mark.parametrize(
    ("arguments", "expected_advice"),
    [
        ((make_words(70),), "70 words a minute"),
        ((make_words(230),), "230 words a minute"),
        ((make_words(140) + " um" * 12,), "12, most often “um”"),
        ((make_words(140), 60, 4), "paused 4 times"),
        ((" ".join([make_words(70)] * 2),), "50% of your words"),
        ((make_words(50), 20), "after 20 seconds"),
    ],
    ids=["slow", "fast", "fillers", "pauses", "repetition", "short"],
)
def test_each_fault_lowers_the_score_and_is_named_with_its_value(arguments, expected_advice):
    delivery = assess_transcript(*arguments)

    [tip] = delivery.tips
    assert delivery.score < 10
    assert expected_advice in tip.markdown


@pytest.mark.parametrize(
    ("arguments", "expected_score"),
    [
        ((make_words(30),), 4),
        ((make_words(260),), 5),
        ((make_words(140) + " um" * 12,), 7),
        ((make_words(140), 60, 5), 7),
        ((" ".join([make_words(35)] * 4),), 2),
        ((make_words(25), 10), 5),
    ],
    ids=["slow", "fast", "fillers", "pauses", "repetition", "short"],
)
def test_each_fault_at_its_limit_costs_its_full_penalty(arguments, expected_score):
    assert assess_transcript(*arguments).score == expected_score


def test_five_fillers_a_minute_have_no_penalty():
    assert assess_transcript(make_words(140) + " um" * 5).score == 10


def test_hesitations_do_not_count_toward_the_pace():
    assert (
        assess_transcript(make_words(60) + " um uh", duration_sec=30).metrics.words_per_minute
        == 120
    )


@pytest.mark.parametrize(
    ("transcript", "expected_count"),
    [
        ("and like it is kind of big you know", 3),
        ("it works like a pump", 0),
        ("it is a kind of sugar", 0),
        ("once you know the price", 0),
    ],
)
def test_ambiguous_words_are_fillers_only_in_filler_positions(transcript, expected_count):
    assert assess_transcript(transcript).metrics.filler_count == expected_count
