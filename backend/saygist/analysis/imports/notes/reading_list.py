"""Finds the books in the reading list of notes. Articles and links are left out."""

import re

from saygist.analysis.book_search import normalize_title, recommend_books
from saygist.analysis.books import BookSource, RecommendedBook
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.titles import READING_HEADING, clean_heading
from saygist.content.models import Category

_MAX_BOOK_COUNT = 8
_NAME = r"[A-ZÀ-Þ][\w'’.-]*+"
_AUTHOR = rf"(?P<author>{_NAME}(?:,? (?:and |& |van |von |de )?{_NAME}){{0,9}}(?:,? et al\.?)?)"
_TITLE = r"(?P<title>[A-Z][^.“”\"()]{3,120}?)"
_TITLE_END = r"(?:\.|,? \(|, (?:\d|[A-Z][\w &-]+(?: Press| edition|, \d{4})|\w+ ed)|$)"
_CITATIONS = [
    re.compile(rf"{_AUTHOR},? \(?(?:19|20)\d\d[a-z]?\)?[.,:]? {_TITLE}{_TITLE_END}"),
    re.compile(rf"[“\"]?{_TITLE}[”\"]?(?: \([^()]*\))?(?:, \w+ ed\w*\.?)?,? by {_AUTHOR}"),
    re.compile(rf"(?P<author>{_NAME}, (?:[A-Z]\. )+[A-Z][a-z]+\.) {_TITLE}\. [A-Z]"),
    re.compile(rf"(?P<author>{_NAME}, (?:[A-Z]\. ?){{1,3}}|{_NAME}, {_NAME} ){_TITLE}{_TITLE_END}"),
    re.compile(
        rf"(?P<author>{_NAME}(?: (?:and |& )?{_NAME}){{1,6}}?)(?:[,:]|(?<=[a-z]{{2}}\.)) "
        rf"{_TITLE}{_TITLE_END}"
    ),
    re.compile(rf"{_TITLE}, (?P<author>{_NAME}(?: (?:and |& )?{_NAME}){{1,5}})$"),
]
# A chapter's citation names no author of the book, so the publisher stands in.
_CHAPTER_OF_BOOK = re.compile(rf"” in {_TITLE} \([\w ,]+: (?P<publisher>[^,()]+), \d{{4}}\)")
_ARTICLE = re.compile(
    r"doi|arxiv|journal|proceedings|conference|\bno\. \d|\bvol\. ?\d|\d+ ?\(\d+\)|\d:\s?\d|,”"
    r"|\d+[-–]\d+\b(?![-–])|\bpp\.",
    re.I,
)
_INLINE_LABEL = re.compile(r"(?:(?:required|recommended) )?(?:text ?book|text|book)s?: ", re.I)


def extract_books(blocks: list[Block]) -> list[RecommendedBook]:
    books: dict[str, RecommendedBook] = {}
    list_level = None
    for block in blocks:
        if len(block.text) < 60 and READING_HEADING.fullmatch(clean_heading(block.text)):
            list_level = block.level or 9
            continue
        if block.level and list_level and block.level <= list_level:
            list_level = None
        label = _INLINE_LABEL.match(block.text)
        if not block.level and (label or list_level):
            book = _parse_citation(block.text[label.end() if label else 0 :][:400])
            if book:
                books.setdefault(book.title.casefold(), book)
    return list(books.values())[:_MAX_BOOK_COUNT]


def _parse_citation(text: str) -> RecommendedBook | None:
    if chapter := _CHAPTER_OF_BOOK.search(text):
        return _create_book(chapter["title"], chapter["publisher"])
    match = next(filter(None, (pattern.match(text) for pattern in _CITATIONS)), None)
    if not match or _ARTICLE.search(re.sub(r"ISBN.*", "", text)):
        return None
    author = re.sub(r"(?<=[a-z]{3})\.(?: .*)?$", "", match["author"].strip(" ,"))
    return _create_book(match["title"].strip(" ,"), author)


def _create_book(title: str, author: str) -> RecommendedBook:
    return RecommendedBook(title=title, author=author, note="", source=BookSource.NOTES)


def complete_books(
    listed: list[RecommendedBook], subject: str, category: Category
) -> list[RecommendedBook]:
    """Adds the catalogue's books on `subject`, or its general books when there are no others."""
    titles = {normalize_title(book.title) for book in listed}
    added = [
        book
        for book in recommend_books(subject, category)
        if normalize_title(book.title) not in titles
        and not (listed and book.source is BookSource.GENERAL)
    ]
    return (listed + added)[:_MAX_BOOK_COUNT]
