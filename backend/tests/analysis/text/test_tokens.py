import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.text.tokens import extract_content_stems, tokenize_text


def get_words(text):
    return [token.word for token in tokenize_text(text)]


def test_offsets_select_the_original_text():
    text = "In seventeen eighty-nine, Paris rose."

    excerpts = [text[token.start : token.end] for token in tokenize_text(text)]

    assert excerpts == ["In", "seventeen eighty-nine", "Paris", "rose"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("It’s", "it is"),
        ("doesn't", "does not"),
        ("doesnt", "does not"),
        ("can't cannot won't", "can not can not will not"),
        ("they're", "they are"),
        ("the body's", "the body"),
        ("Café", "cafe"),
        ("5%", "5 percent"),
    ],
)
def test_normalises_contractions_case_and_accents(text, expected):
    assert get_words(text) == expected.split()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("seventeen eighty nine", "1789"),
        ("nineteen oh five", "1905"),
        ("ten sixty six", "1066"),
        ("twenty twenty", "2020"),
        ("twenty one", "21"),
        ("two thousand and eight", "2008"),
        ("eighteen hundred", "1800"),
        ("three hundred thousand", "300000"),
        ("300,000", "300000"),
        ("four point five billion", "4500000000"),
        ("four and a half billion", "4500000000"),
        ("4.5 billion", "4500000000"),
        ("a hundred and twenty", "a 120"),
        ("nineteen sixties 1960s", "1960 1960"),
        ("two three", "2 3"),
        ("one point is", "1 point is"),
    ],
)
def test_reads_numbers_as_digits(text, expected):
    assert get_words(text) == expected.split()


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("colours", "color"),
        ("immunisation", "immunization"),
        ("analysed", "analyze"),
        ("centres", "center"),
        ("fibre", "fibers"),
        ("haemoglobin", "hemoglobin"),
        ("oestrogen", "estrogen"),
        ("defences", "defense"),
        ("travelled", "traveled"),
        ("practise", "practice"),
        ("grew", "growing"),
        ("rose", "rising"),
        ("viruses", "virus"),
    ],
)
def test_spellings_and_inflections_share_a_stem(first, second):
    assert extract_content_stems(first) == extract_content_stems(second)


def test_content_stems_omit_stop_words():
    assert extract_content_stems("um so the cells are basically dividing") == ["cell", "divid"]


@settings(derandomize=True, deadline=None)
@given(
    st.text()
    | st.lists(st.sampled_from(["one", "hundred", "point", "oh", "0", "ten"])).map(" ".join)
)
def test_offsets_are_ordered_and_within_any_text(text):
    tokens = tokenize_text(text)

    assert all(0 <= token.start < token.end <= len(text) for token in tokens)
    assert [token.start for token in tokens] == sorted(token.start for token in tokens)
