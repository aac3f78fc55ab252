from enum import StrEnum

from saygist.content.models import Book


class BookSource(StrEnum):
    CATALOGUE = "catalogue"  # A catalogue book on the program's subject.
    GENERAL = "general"  # A catalogue book on the program's category only.
    NOTES = "notes"  # An entry of the reading list in the imported notes.
    SUGGESTION = "suggestion"  # Named by a language model and absent from the catalogue.


class RecommendedBook(Book):
    source: BookSource
