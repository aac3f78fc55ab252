"""Finds the catalogue's books and the category for a text of any length."""

import math
import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache

from saygist.analysis.books import BookSource, RecommendedBook
from saygist.analysis.goals.inflections import reduce_inflection
from saygist.analysis.text.stop_words import STOP_WORDS
from saygist.analysis.text.tokens import tokenize_text
from saygist.content.library import load_book_subjects, load_subjects
from saygist.content.models import Book, BookSubject, Category

Term = tuple[str, ...]

MAX_BOOK_COUNT = 4
MAX_TERM_LENGTH = 3
# Notes name their subject at the top, so the first words count more.
HEADING_WORD_COUNT = 8
HEADING_FACTOR = 2.0
# Topic keywords are many and less distinctive than a subject's search terms.
KEYWORD_WEIGHT = 0.2
SAME_CATEGORY_FACTOR = 1.15
# A longer text holds more incidental terms, so the required score grows with its length.
SCORE_PER_LOG_WORD_COUNT = 0.7


@dataclass(frozen=True)
class SubjectScore:
    subject: BookSubject
    score: float


def recommend_books(text: str, category: Category) -> list[RecommendedBook]:
    """Returns the closest subject's books, or else the general books of `category`."""
    if subject := find_closest_subject(text, category):
        return attach_source(subject.books[:MAX_BOOK_COUNT], BookSource.CATALOGUE)
    general_subject = next(
        s for s in load_book_subjects() if s.is_general and s.category == category
    )
    return attach_source(general_subject.books[:MAX_BOOK_COUNT], BookSource.GENERAL)


def infer_category(text: str) -> Category:
    subject = find_closest_subject(text)
    if subject:
        return subject.category
    # Several subjects of one category can be close together when none is close alone.
    totals: dict[Category, float] = defaultdict(float)
    words = _extract_words(text)
    for item in _score_subjects(words):
        totals[item.subject.category] += item.score
    category = max(totals, key=totals.__getitem__, default=Category.OTHER)
    return category if totals[category] >= _compute_required_score(words) else Category.OTHER


def label_books(books: list[Book]) -> list[RecommendedBook]:
    """Replaces each known book with its catalogue entry, and drops repeated books."""
    labelled_books: dict[Term, RecommendedBook] = {}
    for book in books:
        entry = _find_catalogue_entry(book)
        source = BookSource.CATALOGUE if entry else BookSource.SUGGESTION
        [labelled_book] = attach_source([entry or book], source)
        key = (*_normalize_title(labelled_book.title), labelled_book.author.casefold())
        labelled_books.setdefault(key, labelled_book)
    return list(labelled_books.values())


def attach_source(books: list[Book], source: BookSource) -> list[RecommendedBook]:
    return [
        RecommendedBook(title=b.title, author=b.author, note=b.note, source=source) for b in books
    ]


def find_closest_subject(text: str, category: Category | None = None) -> BookSubject | None:
    def rank_subject(item: SubjectScore) -> float:
        return item.score * (SAME_CATEGORY_FACTOR if item.subject.category == category else 1)

    words = _extract_words(text)
    required_score = _compute_required_score(words)
    close_subjects = [item for item in _score_subjects(words) if item.score >= required_score]
    return max(close_subjects, key=rank_subject).subject if close_subjects else None


def _extract_words(text: str) -> Term:
    return tuple(reduce_inflection(t.word) for t in tokenize_text(text) if t.word not in STOP_WORDS)


def _compute_required_score(words: Term) -> float:
    return max(1.0, SCORE_PER_LOG_WORD_COUNT * math.log(len(words) + 1))


def _count_terms(words: Term) -> Counter[Term]:
    index = _build_term_index()
    terms = (
        words[start : start + length]
        for length in range(1, MAX_TERM_LENGTH + 1)
        for start in range(len(words) - length + 1)
    )
    return Counter(term for term in terms if term in index)


def _score_subjects(words: Term) -> list[SubjectScore]:
    index = _build_term_index()
    heading_terms = _count_terms(words[:HEADING_WORD_COUNT])
    scores: dict[str, float] = defaultdict(float)
    for term, count in _count_terms(words).items():
        factor = (1 + math.log(count)) * (HEADING_FACTOR if term in heading_terms else 1)
        for subject_id, weight in index[term].items():
            scores[subject_id] += factor * weight
    return [SubjectScore(s, scores[s.id]) for s in load_book_subjects() if s.id in scores]


@cache
def _build_term_index() -> dict[Term, dict[str, float]]:
    """Maps each term to its weight by subject id. Subjects that share a term share its weight."""
    weights: dict[Term, dict[str, float]] = defaultdict(dict)
    for library_subject in load_subjects():
        for topic in library_subject.topics:
            for keyword in topic.keywords:
                weights[_extract_words(keyword.term)][library_subject.id] = KEYWORD_WEIGHT
            weights[_extract_words(topic.title)][library_subject.id] = 2 * KEYWORD_WEIGHT
    for subject in load_book_subjects():
        for text in (subject.title, *subject.search_terms):
            term = _extract_words(text)
            weights[term][subject.id] = math.sqrt(len(term))
    return {
        term: {key: weight / math.sqrt(len(by_subject)) for key, weight in by_subject.items()}
        for term, by_subject in weights.items()
    }


def _normalize_title(title: str) -> Term:
    """Ignores the subtitle, case, accents and a leading article."""
    words = [token.stem for token in tokenize_text(title.partition(":")[0])]
    return tuple(word for word in words if word not in ("the", "a", "an"))


def _extract_surnames(author: str) -> set[str]:
    """Returns the last word of each name in `author`."""
    names = [tokenize_text(name) for name in re.split(r",| and |&", author)]
    return {name[-1].word for name in names if name}


def _find_catalogue_entry(book: Book) -> Book | None:
    author_words = {token.word for token in tokenize_text(book.author)}
    entries = _index_books_by_title().get(_normalize_title(book.title), [])
    return next((e for e in entries if _extract_surnames(e.author) & author_words), None)


@cache
def _index_books_by_title() -> dict[Term, list[Book]]:
    books_by_title = defaultdict(list)
    for subject in load_book_subjects():
        for book in subject.books:
            books_by_title[_normalize_title(book.title)].append(book)
    return dict(books_by_title)
