import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.scoring.built_in_scorer import BuiltInScorer
from saygist.analysis.scoring.contracts import Explanation
from tests.analysis.scoring.factories import (
    ANTIBODIES,
    BOOSTER,
    CLOSE,
    GOOD_TRANSCRIPT,
    MEMORY,
    OPENING,
    PASSING_SCORE,
    SUMMARY,
    make_topic,
    score_transcript,
)

WITHOUT_BOOSTER = " ".join([OPENING, ANTIBODIES, MEMORY, CLOSE])
LONG_PREAMBLE = (
    "well okay let me see here i have read about this one for a while now "
    "and i will try my best to tell you all about it"
)
OFF_TOPIC = (
    "so a volcano is a mountain that forms because melted rock rises through the crust "
    "for example etna erupts when the gas pressure builds so in short it is a vent"
)


def test_a_good_explanation_conveys_every_key_point():
    assert all(point.quote for point in score_transcript().key_points)


def test_a_good_explanation_passes():
    assert score_transcript().overall >= PASSING_SCORE


def test_every_key_point_in_35_words_earns_half_of_informativeness():
    score = score_transcript(
        "a vaccine is a weakened or dead pathogen and white blood cells produce antibodies that "
        "fit it then memory cells remember the germ and beat it faster immunity wears off so you "
        "need a booster"
    )

    assert score.informativeness == 5


def test_a_guiding_question_read_aloud_conveys_no_key_point():
    topic = make_topic(guide_questions=["Why do white blood cells produce antibodies?"])

    score = score_transcript(f"{OPENING} why do white blood cells produce antibodies", topic)

    assert score.key_points[1].quote is None


def test_a_key_point_quotes_the_clause_that_conveys_it():
    quote = score_transcript().key_points[1].quote

    assert "make antibodies that stick to that exact bug" in quote
    assert "remember" not in quote


def test_a_missed_key_point_has_no_quote():
    assert score_transcript(WITHOUT_BOOSTER).key_points[3].quote is None


def test_the_first_tip_names_the_missed_point():
    assert "Protection can fade" in score_transcript(WITHOUT_BOOSTER).tips[0]


def test_the_follow_up_question_is_that_of_the_missed_point():
    assert score_transcript(WITHOUT_BOOSTER).follow_up_question == "Explain: Protection can fade?"


@pytest.mark.parametrize("misheard", ["anti bodies", "antibodys", "antebodies"])
def test_a_misheard_topic_word_still_counts(misheard):
    score = score_transcript(f"{OPENING} and then your body makes {misheard}")

    assert misheard in score.key_points[1].quote


def test_punctuation_and_case_do_not_change_the_score():
    punctuated = ". ".join(map(str.capitalize, [OPENING, ANTIBODIES, MEMORY, BOOSTER, CLOSE]))

    assert score_transcript(punctuated).overall == score_transcript().overall


def test_off_topic_speech_earns_no_accuracy_or_structure():
    score = score_transcript(OFF_TOPIC)

    assert (score.informativeness, score.accuracy, score.structure) == (0, 0, 0)


def test_an_empty_transcript_scores_zero():
    assert score_transcript("").overall == 0


def test_points_in_reverse_order_lower_the_structure_score():
    reversed_score = score_transcript(" ".join([BOOSTER, MEMORY, ANTIBODIES, OPENING, CLOSE]))

    assert reversed_score.structure < score_transcript().structure
    assert any("in order" in tip for tip in reversed_score.tips)


def test_missing_content_comes_before_delivery_when_most_points_are_missed():
    explanation = Explanation(transcript=OPENING, duration_sec=60)

    score = BuiltInScorer().score_explanation(make_topic(), explanation)

    assert "Add a missing piece" in score.tips[0]


@pytest.mark.parametrize(
    ("transcript", "expected_advice"),
    [
        (f"{LONG_PREAMBLE} {GOOD_TRANSCRIPT}", "Open with what it is"),
        (GOOD_TRANSCRIPT.replace(" so ", " and "), "Say why, not just what"),
        (GOOD_TRANSCRIPT.replace("for example with tetanus", "and"), "Add an example"),
        (f"{GOOD_TRANSCRIPT} {LONG_PREAMBLE} and some more", "Land the ending"),
    ],
    ids=["opening", "causal links", "example", "close"],
)
def test_a_missing_element_of_structure_gets_its_tip(transcript, expected_advice):
    assert any(expected_advice in tip for tip in score_transcript(transcript).tips)


def test_a_topic_without_a_rubric_takes_key_points_from_its_summary():
    score = score_transcript(topic=make_topic(rubric=None))

    assert score.key_points[1].label == "Your body produces antibodies that fit the germ"
    assert "antibodies" in score.key_points[1].quote


def test_markdown_in_an_imported_title_stays_text_in_tips():
    topic = make_topic(rubric=None, title="[Notes](http://x) *1*")

    tips = " ".join(score_transcript(OFF_TOPIC, topic).tips)

    assert r"\[Notes\](http://x) \*1\*" in tips


spoken_texts = st.lists(
    st.sampled_from([*GOOD_TRANSCRIPT.split(), *SUMMARY.split(), "not", "doesn't", "1800"]),
    max_size=80,
).map(" ".join)

texts = spoken_texts | st.text()
topics = st.builds(make_topic) | st.builds(make_topic, rubric=st.none(), reference_summary=texts)
property_settings = settings(derandomize=True, deadline=None)


@property_settings
@given(texts, topics)
def test_every_quote_is_an_exact_excerpt(transcript, topic):
    score = score_transcript(transcript, topic)

    quotes = [item.quote for item in (*score.key_points, *score.misconceptions)]
    assert all(quote is None or (quote and quote in transcript) for quote in quotes)


@property_settings
@given(texts, topics)
def test_any_transcript_gets_two_to_four_tips(transcript, topic):
    assert 2 <= len(score_transcript(transcript, topic).tips) <= 4


def test_the_overall_score_is_the_weighted_sum_of_the_sub_scores():
    score = score_transcript(WITHOUT_BOOSTER)

    assert score.overall == 3 * (score.informativeness + score.accuracy) + 2 * (
        score.structure + score.delivery
    )


def test_a_quote_of_a_punctuated_transcript_is_its_sentence():
    transcript = ". ".join([OPENING, ANTIBODIES, MEMORY, BOOSTER, CLOSE])

    assert score_transcript(transcript).key_points[1].quote == ANTIBODIES
