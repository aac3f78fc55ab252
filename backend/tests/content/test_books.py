from collections import defaultdict

from saygist.content.library import load_book_subjects, load_subjects
from saygist.content.models import Category

BOOK_SUBJECTS = load_book_subjects()
BOOKS = [book for subject in BOOK_SUBJECTS for book in subject.books]
LIBRARY_SUBJECT_IDS = {subject.id for subject in load_subjects()}


def test_catalogue_has_at_least_400_distinct_books():
    assert len({(book.title, book.author) for book in BOOKS}) >= 400


def test_book_subject_ids_are_unique():
    assert len({subject.id for subject in BOOK_SUBJECTS}) == len(BOOK_SUBJECTS)


def test_each_library_subject_has_at_least_3_books():
    assert {
        subject.id for subject in BOOK_SUBJECTS if len(subject.books) >= 3
    } >= LIBRARY_SUBJECT_IDS


def test_catalogue_covers_at_least_110_further_subjects():
    subject_ids = {subject.id for subject in BOOK_SUBJECTS if not subject.is_general}

    assert len(subject_ids - LIBRARY_SUBJECT_IDS) >= 110


def test_each_category_has_one_general_subject():
    assert sorted(s.category for s in BOOK_SUBJECTS if s.is_general) == sorted(Category)


def test_each_subject_has_at_least_2_distinct_books():
    assert [s.id for s in BOOK_SUBJECTS if len({book.title for book in s.books}) < 2] == []


def test_each_subject_has_at_least_3_search_terms():
    assert [subject.id for subject in BOOK_SUBJECTS if len(subject.search_terms) < 3] == []


def test_each_book_has_a_title_and_an_author():
    assert [book for book in BOOKS if not (book.title and book.author)] == []


def test_each_note_is_one_short_line():
    assert [b.title for b in BOOKS if not 10 <= len(b.note) <= 100 or "\n" in b.note] == []


def test_a_book_that_two_subjects_list_has_the_same_author_and_note():
    entries_by_title = defaultdict(set)
    for book in BOOKS:
        entries_by_title[book.title].add((book.author, book.note))

    assert [title for title, entries in entries_by_title.items() if len(entries) > 1] == []
