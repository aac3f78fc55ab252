import pytest

from saygist.analysis.scoring.passage import parse_passage
from saygist.analysis.scoring.reference_coverage import measure_reference_coverage

QUESTION = "What happens to the string?"
REFERENCE = "The string vibrates faster."


def measure_coverage(answer, reference=REFERENCE):
    return measure_reference_coverage(*map(parse_passage, (QUESTION, reference, answer)))


def test_the_reference_covers_itself():
    assert measure_coverage(REFERENCE) == pytest.approx(1)


def test_an_unrelated_answer_covers_nothing():
    assert measure_coverage("ask my dog") == 0


def test_a_word_of_the_question_earns_less_than_a_new_word():
    assert measure_coverage("string") < measure_coverage("vibrates")


def test_synonyms_earn_credit():
    assert measure_coverage("it shakes rapidly") > measure_coverage("it vibrates")


def test_a_misspelt_word_earns_partial_credit():
    assert 0 < measure_coverage("vibrashun") < measure_coverage("vibration")


def test_a_negated_answer_earns_less():
    assert measure_coverage("it does not vibrate faster") < measure_coverage(
        "it does vibrate faster"
    )


def test_a_reference_of_stop_words_can_be_covered():
    assert measure_coverage("I think both do", reference="Both do.") > 0.8
