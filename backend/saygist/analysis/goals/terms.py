"""Reduces goals and library text to comparable terms."""

import re
from collections.abc import Iterable, Sequence
from functools import lru_cache

from saygist.analysis.text.stems import normalize_spelling, stem_word
from saygist.analysis.text.stop_words import STOP_WORDS, parse_words
from saygist.analysis.text.tokens import tokenize_text
from saygist.content.goal_vocabulary import Wording

# The stemmer would merge capitalism with capital, and socialist with social.
_DOCTRINE_ENDING = re.compile(r"(?<=\w{4})is[mt]s?$")


@lru_cache(maxsize=50_000)
def split_words(text: str) -> tuple[str, ...]:
    """Cached, because building the index splits each of the library's texts several times."""
    return tuple(token.word for token in tokenize_text(text))


class TermExtractor:
    def __init__(self, wording: Wording) -> None:
        self._ignored_words = STOP_WORDS | parse_words(wording.ignored_words)
        self._unstemmed_words = parse_words(wording.unstemmed_words)
        self._synonyms_by_first_word: dict[str, list[tuple[Sequence[str], Sequence[str]]]] = {}
        for replacement, wordings in wording.synonyms.items():
            for words in map(split_words, wordings):
                entries = self._synonyms_by_first_word.setdefault(words[0], [])
                entries.append((words, split_words(replacement)))
                entries.sort(key=lambda entry: -len(entry[0]))

    def extract_terms(self, text: str) -> list[str]:
        return [self.reduce_word(word) for word in self.select_words(split_words(text))]

    def select_words(self, words: Sequence[str]) -> list[str]:
        """Replaces synonyms, then drops the words that name no subject."""
        return [word for word in self._replace_synonyms(words) if word not in self._ignored_words]

    def reduce_word(self, word: str) -> str:
        if word in self._unstemmed_words or word.removesuffix("s") in self._unstemmed_words:
            return normalize_spelling(word.removesuffix("s")).upper()
        doctrine, substitution_count = _DOCTRINE_ENDING.subn("ism", word)
        return doctrine if substitution_count else stem_word(word)

    def _replace_synonyms(self, words: Sequence[str]) -> Iterable[str]:
        index = 0
        while index < len(words):
            for source, replacement in self._synonyms_by_first_word.get(words[index], ()):
                if tuple(words[index : index + len(source)]) == source:
                    yield from replacement
                    index += len(source)
                    break
            else:
                yield words[index]
                index += 1
