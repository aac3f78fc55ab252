"""Ranks the noun phrases of notes by how central they are, without a part-of-speech tagger."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field

from saygist.analysis.imports.notes.background import load_background
from saygist.analysis.imports.notes.general_words import (
    GENERAL_STEMS,
    GENERAL_VERB_STEMS,
    GENERAL_WORDS,
)
from saygist.analysis.imports.notes.sentences import Sentence
from saygist.analysis.text.phrases import Stems, get_stems
from saygist.analysis.text.stop_words import STOP_WORDS, parse_words
from saygist.analysis.text.tokens import Token, tokenize_text
from saygist.analysis.word_frequency import measure_rarity

_MAX_PHRASE_LENGTH = 3
_MAX_WORD_LENGTH = 30
_MAX_NAME_RARITY = 1.8
_NOUN_CUES = parse_words("a an the of in on by with from into its their each every between called")
_OBJECT_CUES = parse_words("a an the your its their his her our them him us out up")
_VERB_CUES = parse_words(
    "to can could will would may might must should not it they we you he she which who that be"
)
_MODIFIER_ENDING = re.compile(
    r"(?:[^e]ed|[a-z]{3}ly|ous|ful|less|[a-z]{3}[ai]ble|ical|etic|est|ler)$"
)
_NOUN_ENDING = re.compile(r"(?:tion|sion|ment|ity|ism|ness|[ae]nce|sis|ogy|ure|[eo]r)s?$")


@dataclass(frozen=True)
class KeyPhrase:
    text: str
    stems: Stems
    score: float


@dataclass
class _Occurrences:
    spellings: Counter[str] = field(default_factory=Counter)
    evidence: float = 0
    emphasis: float = 1


def rank_key_phrases(sentences: list[Sentence]) -> list[KeyPhrase]:
    found: defaultdict[Stems, _Occurrences] = defaultdict(_Occurrences)
    for sentence in sentences:
        tokens = tokenize_text(sentence.text)
        term_stems = get_stems(sentence.term.partition("(")[0])
        for start, end, evidence in _iterate_phrases(sentence.text, tokens):
            stems = tuple(token.stem for token in tokens[start:end])
            spelling = sentence.text[tokens[start].start : tokens[end - 1].end]
            occurrences = found[stems]
            is_in_term = tokens[start].start < len(sentence.term) + 3
            is_casing_reliable = start > 0 and not (sentence.is_heading or is_in_term)
            occurrences.spellings[spelling] += 3 if is_casing_reliable or spelling.islower() else 0
            occurrences.evidence += evidence
            if stems == term_stems or (sentence.is_heading and evidence >= 0.7):
                occurrences.emphasis = 2.2 if stems == term_stems else 1.6
                occurrences.evidence += 0.5
    phrases = [
        KeyPhrase(_choose_spelling(occurrences), stems, _score_phrase(stems, occurrences))
        for stems, occurrences in found.items()
    ]
    return sorted(phrases, key=lambda phrase: -phrase.score)


def _iterate_phrases(text: str, tokens: list[Token]) -> Iterator[tuple[int, int, float]]:
    """Yields each phrase's token range, and how much its context suggests a whole noun phrase."""
    for run_start, run_end in _iterate_runs(text, tokens):
        cue = tokens[run_start - 1].word if run_start else ""
        for start in range(run_start, run_end):
            for end in range(start + 1, min(start + _MAX_PHRASE_LENGTH, run_end) + 1):
                if not _is_whole_phrase(text, tokens, start, end):
                    continue
                follows_verb = tokens[start - 1].word.endswith("ed")
                evidence = 1 if start == run_start or follows_verb else 0.55
                if start == run_start and cue in _VERB_CUES:
                    evidence = 0.15
                elif start == run_start and cue not in _NOUN_CUES and run_start:
                    evidence = 0.7
                if end < run_end:
                    evidence *= 0.8 if _is_subject_and_verb(tokens[end - 1], tokens[end]) else 0.35
                elif _precedes_object(text, tokens, end):
                    evidence *= 0.2
                yield start, end, evidence


def _is_subject_and_verb(first: Token, second: Token) -> bool:
    """A word that ends in "s" is usually a verb after a singular noun, but not after a gerund."""
    return second.word.endswith("s") and not first.word.endswith("ing")


def _precedes_object(text: str, tokens: list[Token], end: int) -> bool:
    """Whether the word before `end` is followed as a verb is, as in "hijacks the cell"."""
    is_linked = end < len(tokens) and text[tokens[end - 1].end : tokens[end].start] == " "
    return is_linked and tokens[end].word in _OBJECT_CUES


def _iterate_runs(text: str, tokens: list[Token]) -> Iterator[tuple[int, int]]:
    """Yields the ranges of content words that no punctuation interrupts."""
    start = None
    for index, token in enumerate(tokens):
        is_content = _is_content_word(token)
        is_linked = index and text[tokens[index - 1].end : token.start] in (" ", "-", "’ ", "' ")
        if start is not None and not (is_content and is_linked):
            yield start, index
            start = None
        if start is None and is_content:
            start = index
    if start is not None:
        yield start, len(tokens)


def _is_content_word(token: Token) -> bool:
    word = token.word
    if word in STOP_WORDS or word in GENERAL_WORDS or not 3 <= len(word) <= _MAX_WORD_LENGTH:
        return False
    if word.isdecimal():
        return len(word) == 4 and 1000 < int(word) < 2000
    is_general_verb = token.stem in GENERAL_VERB_STEMS and not _NOUN_ENDING.search(word)
    return word.isalpha() and not is_general_verb and not word.endswith(("ally", "ely", "tly"))


def _is_whole_phrase(text: str, tokens: list[Token], start: int, end: int) -> bool:
    first, last = tokens[start], tokens[end - 1]
    if text[first.start - 1 : first.start] == "-" or text[last.end : last.end + 1] == "-":
        return False
    if _MODIFIER_ENDING.search(last.word) and not text[last.start].isupper():
        return False
    if text[first.start].islower() and text[last.start : last.end].istitle():
        return False  # A name in apposition, as in "the chemist Lavoisier".
    if any(_is_plural(text[token.start : token.end]) for token in tokens[start : end - 1]):
        return False
    if end - start > 1 and any(token.word.isdecimal() for token in tokens[start:end]):
        return False
    return not all(token.stem in GENERAL_STEMS for token in tokens[start:end])


def _is_plural(word: str) -> bool:
    """A plural noun or a verb, neither of which modifies the next word."""
    return (
        word.islower()
        and word.endswith("s")
        and not word.endswith(("ss", "us", "is", "as", "’s", "'s"))
    )


def _choose_spelling(occurrences: _Occurrences) -> str:
    spelling, count = occurrences.spellings.most_common(1)[0]
    if " " not in spelling:
        spelling = re.sub(r"['’]s$", "", spelling)
    # Without a mid-sentence occurrence, an initial capital says nothing about the word.
    is_plain = spelling == spelling.capitalize() and not re.search("['’]", spelling)
    return spelling.lower() if is_plain and not count else spelling


def _score_phrase(stems: Stems, occurrences: _Occurrences) -> float:
    spelling, count = occurrences.spellings.most_common(1)[0]
    prior = load_background().get_prior(stems)
    score = math.log2(1 + occurrences.evidence) * occurrences.emphasis * prior
    is_name = count > 0 and spelling[0].isupper()
    rarity = max(map(measure_rarity, re.split("[ -]", spelling.lower())))
    # Technical terms are rare in everyday English. So are names and years, however incidental.
    score *= 0.3 + 0.3 * (
        min(rarity, _MAX_NAME_RARITY) if is_name or spelling.isdecimal() else rarity
    )
    if len(stems) > 1:
        is_established = occurrences.evidence > 1.3 or occurrences.emphasis > 1 or is_name
        return score * (1.5 if is_established else 1.1 - 0.3 * (len(stems) - 2))
    is_technical = is_name or _NOUN_ENDING.search(spelling) is not None
    score *= 1.1 if is_technical else 0.9
    return score * (0.6 if spelling.endswith("ing") else 1)
