import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.book_search import (
    find_closest_subject,
    infer_category,
    label_books,
    recommend_books,
)
from saygist.analysis.books import BookSource
from saygist.content.models import Book, Category

UNRELATED_SENTENCE = "We met at the station, had lunch and walked back before the shops closed.\n"


@pytest.mark.parametrize(
    ("text", "expected_subject_id"),
    [
        ("Week 3\nFind the eigenvalues and the determinant of each matrix.", "linear-algebra"),
        (
            "Lecture 2\nAlkenes react with an electrophile. Ketones are carbonyls.",
            "organic-chemistry",
        ),
        ("Spanish vocabulary\nperro: dog\ngato: cat", "spanish"),
        ("Food\nla manzana: apple\nel pan: bread\nlos huevos: eggs\nel queso: cheese", "spanish"),
        ("Offer and acceptance\nA breach of contract follows misrepresentation.", "contract-law"),
        ("Excel shortcuts", "spreadsheets"),
        ("The French Revolution\nThe Bastille fell in 1789.", "modern-europe"),
        ("How vaccines work", "immunity"),
    ],
)
def test_finds_the_subject_of_notes(text, expected_subject_id):
    assert find_closest_subject(text).id == expected_subject_id


def test_a_close_subject_gives_catalogue_books():
    books = recommend_books("Sociology\nDurkheim on deviance", Category.OTHER)

    assert "The Sociological Imagination" in [book.title for book in books]
    assert {book.source for book in books} == {BookSource.CATALOGUE}


@pytest.mark.parametrize("category", Category)
def test_text_without_a_close_subject_gives_general_books(category):
    assert {book.source for book in recommend_books(UNRELATED_SENTENCE, category)} == {
        BookSource.GENERAL
    }


def test_one_incidental_term_in_long_notes_is_not_a_match():
    assert find_closest_subject(UNRELATED_SENTENCE * 200 + "Then we played chess.") is None


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        ("Notes\nThe femur is proximal to the knee ligaments.", Category.HEALTH),
        ("The Tudors\nHenry VIII broke with the pope.", Category.HISTORY),
        ("Economics revision", Category.ECONOMICS),
        (UNRELATED_SENTENCE, Category.OTHER),
        ("", Category.OTHER),
    ],
)
def test_infers_the_category(text, expected_category):
    assert infer_category(text) == expected_category


def test_a_known_book_becomes_its_catalogue_entry():
    [book] = label_books([Book(title="SAPIENS: A Brief History", author="Harari, Y.", note="x")])

    assert (book.title, book.author, book.source) == (
        "Sapiens",
        "Yuval Noah Harari",
        BookSource.CATALOGUE,
    )


def test_a_known_title_by_another_author_is_a_suggestion():
    [book] = label_books([Book(title="Sapiens", author="Anonymous", note="A note.")])

    assert (book.author, book.source) == ("Anonymous", BookSource.SUGGESTION)


def test_a_repeated_book_is_listed_once():
    books = [Book(title=title, author="Carl Sagan", note="") for title in ("Cosmos", "cosmos")]

    assert len(label_books(books)) == 1


@settings(derandomize=True, deadline=None, max_examples=50)
@given(st.text())
def test_any_text_gets_a_book(text):
    assert recommend_books(text, infer_category(text))
