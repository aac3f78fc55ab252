"""Finds the catalogue's books and the category for a text of any length."""

import math
import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache

from saygist.analysis.books import BookSource, RecommendedBook
from saygist.analysis.inflections import reduce_inflection
from saygist.analysis.text.stop_words import STOP_WORDS
from saygist.analysis.text.tokens import tokenize_text
from saygist.content.library import load_book_subjects, load_subjects
from saygist.content.models import Book, BookSubject, Category

Term = tuple[str, ...]

MAX_BOOK_COUNT = 4
MAX_TERM_LENGTH = 3
# Notes name their subject at the top, so the start of the first line counts more.
MAX_HEADING_LENGTH = 80
HEADING_FACTOR = 3.0
SUBJECT_TITLE_WEIGHT = 2.0
# The words of a subject's topics are many, and less distinctive than a subject's search terms.
KEYWORD_WEIGHT = 0.25
TOPIC_PHRASE_WEIGHT = 0.6
SAME_CATEGORY_FACTOR = 1.15
# A longer text holds more incidental terms, so the required score grows with its length.
BASE_REQUIRED_SCORE = 1.5
SCORE_PER_ROOT_WORD_COUNT = 0.22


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
    scores, required_score = _score_subjects(text)
    # Several subjects of one category can be close together when none is close alone.
    totals: dict[Category, float] = defaultdict(float)
    for item in scores:
        totals[item.subject.category] += item.score
    best = max(scores, key=lambda item: item.score, default=None)
    if best and best.score >= required_score:
        return best.subject.category
    close_categories = [key for key, total in totals.items() if total >= required_score]
    return max(close_categories, key=totals.__getitem__, default=Category.OTHER)


def label_books(books: list[Book]) -> list[RecommendedBook]:
    """Replaces each known book with its catalogue entry, and drops repeated books."""
    labelled_books: dict[Term, RecommendedBook] = {}
    for book in books:
        entry = _find_catalogue_entry(book)
        source = BookSource.CATALOGUE if entry else BookSource.SUGGESTION
        [labelled_book] = attach_source([entry or book], source)
        key = (*normalize_title(labelled_book.title), labelled_book.author.casefold())
        labelled_books.setdefault(key, labelled_book)
    return list(labelled_books.values())


def attach_source(books: list[Book], source: BookSource) -> list[RecommendedBook]:
    return [
        RecommendedBook(title=b.title, author=b.author, note=b.note, source=source) for b in books
    ]


def find_closest_subject(text: str, category: Category | None = None) -> BookSubject | None:
    def rank_subject(item: SubjectScore) -> float:
        return item.score * (SAME_CATEGORY_FACTOR if item.subject.category == category else 1)

    scores, required_score = _score_subjects(text)
    close_subjects = [
        item for item in scores if item.score >= required_score and not item.subject.is_general
    ]
    return max(close_subjects, key=rank_subject).subject if close_subjects else None


def _extract_words(text: str) -> Term:
    return tuple(reduce_inflection(t.word) for t in tokenize_text(text) if t.word not in STOP_WORDS)


def _count_terms(words: Term) -> Counter[Term]:
    """Counts the longest term at each index, so "Russian Revolution" is not also "Russian"."""
    index = load_book_index()
    counts: Counter[Term] = Counter()
    start = 0
    while start < len(words):
        candidates = (words[start : start + length] for length in range(MAX_TERM_LENGTH, 0, -1))
        term = next((candidate for candidate in candidates if candidate in index), None)
        if term:
            counts[term] += 1
        start += len(term) if term else 1
    return counts


def _score_subjects(text: str) -> tuple[list[SubjectScore], float]:
    """Returns the subjects that share a term with `text`, and the score of a close match."""
    words = _extract_words(text)
    index = load_book_index()
    heading = text.lstrip().partition("\n")[0][:MAX_HEADING_LENGTH]
    heading_terms = _count_terms(_extract_words(heading))
    scores: dict[str, float] = defaultdict(float)
    for term, count in _count_terms(words).items():
        factor = (1 + math.log(count)) * (HEADING_FACTOR if term in heading_terms else 1)
        for subject_id, weight in index[term].items():
            scores[subject_id] += factor * weight
    subject_scores = [SubjectScore(s, scores[s.id]) for s in load_book_subjects() if s.id in scores]
    return subject_scores, BASE_REQUIRED_SCORE + SCORE_PER_ROOT_WORD_COUNT * math.sqrt(len(words))


@cache
def load_book_index() -> dict[Term, dict[str, float]]:
    """Maps each term to its weight by subject id. Subjects that share a term share its weight."""
    weights: dict[Term, dict[str, float]] = defaultdict(dict)
    for library_subject in load_subjects():
        for topic in library_subject.topics:
            for keyword in topic.keywords:
                weights[_extract_words(keyword.term)][library_subject.id] = KEYWORD_WEIGHT
            for term in map(_extract_words, (topic.title, *topic.search_phrases)):
                weights[term][library_subject.id] = TOPIC_PHRASE_WEIGHT * math.sqrt(len(term))
    for subject in load_book_subjects():
        for term in map(_extract_words, subject.search_terms):
            weights[term][subject.id] = math.sqrt(len(term))
        weights[_extract_words(subject.title)][subject.id] = SUBJECT_TITLE_WEIGHT
    return {
        term: {key: weight / math.sqrt(len(by_subject)) for key, weight in by_subject.items()}
        for term, by_subject in weights.items()
    }


def normalize_title(title: str) -> Term:
    """Ignores the subtitle, case, accents and a leading article."""
    words = [token.stem for token in tokenize_text(title.partition(":")[0])]
    return tuple(word for word in words if word not in ("the", "a", "an"))


def _extract_surnames(author: str) -> set[str]:
    """Returns the last word of each name in `author`."""
    names = [tokenize_text(name) for name in re.split(r",| and |&", author)]
    return {name[-1].word for name in names if name}


def _find_catalogue_entry(book: Book) -> Book | None:
    author_words = {token.word for token in tokenize_text(book.author)}
    entries = _index_books_by_title().get(normalize_title(book.title), [])
    return next((e for e in entries if _extract_surnames(e.author) & author_words), None)


@cache
def _index_books_by_title() -> dict[Term, list[Book]]:
    books_by_title = defaultdict(list)
    for subject in load_book_subjects():
        for book in subject.books:
            books_by_title[normalize_title(book.title)].append(book)
    return dict(books_by_title)
