from saygist.analysis.books import BookSource
from tests.analysis.imports.notes import (
    SYLLABUS,
    analyze_text,
)


def test_lists_the_books_but_not_the_articles_of_a_reading_list():
    books = [book for book in analyze_text(SYLLABUS).books if book.source is BookSource.NOTES]

    assert [(book.title, book.author) for book in books] == [
        ("The Age of Capital", "Hobsbawm, Eric")
    ]


def test_labels_the_books_of_an_unknown_subject_as_general():
    text = "\n".join(f"Lesson {n}: Zorbling\nEvery zorble has a blick." for n in range(3))
    text += "\nLesson 4: Blicks\nA blick holds frabs.\nLesson 5: Frabs\nFrabs hold snerps."

    assert {book.source for book in analyze_text(text).books} == {BookSource.GENERAL}


def test_gives_no_note_to_a_book_from_the_reading_list():
    book = analyze_text(SYLLABUS).books[0]

    assert (book.source, book.note) == (BookSource.NOTES, "")


def test_leaves_the_publisher_out_of_a_book_title():
    citation = "Textbook: Eric Hobsbawm, The Age of Empire, Abacus, 1987."

    assert analyze_text(f"{citation}\n{SYLLABUS}").books[0].title == "The Age of Empire"
