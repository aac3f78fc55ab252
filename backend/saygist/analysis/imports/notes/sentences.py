"""Extracts the sentences of notes that can be read aloud."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.titles import DATE
from saygist.analysis.imports.patterns import SENTENCE_END, count_words

_MAX_SENTENCE_WORD_COUNT = 70
_MIN_PROSE_WORD_COUNT = 70
_ASSIGNMENT = re.compile(
    r"(?:read(?:ings?)?|due|homework|hw|assignments?|name|date):|read (?:ch|pp?\b|pages?)"
    r"|.{0,40}\bdue\b(?! to| process| diligence).{0,30}$",
    re.I,
)
_FORMULA_CONTINUATION = re.compile(r"(?:where|with|or|and|for|then|which|such that) ")
_YEAR = re.compile(r"\d{4}")
_OVERVIEW_HEADING = re.compile(r"\b(?:abstract|summary|overview|key points|takeaways|recap)$", re.I)
_BOUNDARY = re.compile(
    r"(?<!\b[A-Z]\.)(?<!\b(?:al|vs|Dr|Mr|Ms|St|cf|no|pp|Ch)\.)(?<!\b(?:e\.g|i\.e|Fig|Mrs|etc)\.)"
    r"(?:(?<=[.!?])|(?<=[.!?][”\")]))\s+(?=[“\"(]?[A-ZÀ-ÞА-Я])|(?<=[。！？])"
)
_REFERENCE = re.compile(
    r"https?:|www\.|doi\b|\w@\w|^@|\w\.(?:com|org|edu|gov|net|ly|xlsx?|csv|pdf)\b|©|\bISBN\b"
    r"|\bet al\.?, |\bno\. \d|^(?:Fig(?:ure|\.)|Table) \d|,” |\(\d{4}\)[.:]? [A-Z]|rights reserved"
    r"|Department of .*University|\d:\d\d [AP]M"
)
_CITATION = re.compile(r"\s?\[\d[\d, –-]*\]|\s\([A-Z][^()]{0,60}, (?:19|20)\d\d[a-z]?\)")
_WORD = re.compile(r"[(“\"‘]?(?:[^\W\d_][^\W\d_'’/-]*(?:['’/-][^\W\d_]*)*|\d[\d,.%s–-]*)[\W]{0,3}")
_DEFINITION = re.compile(r"((?:[^\s:–—]+ ){0,6}?[^\s:–—]+?)(?:\s?:\s?|\s[-–—]\s|[-–—]\s)(?=\S)")
_LABEL = re.compile(
    r"(?:remark|note|examples?|motivation|step|ex|def|definition"
    r"|tip|hint|proof|theorem|nb|answer|q|a)\.?(?: \d+)?",
    re.I,
)
_LEAD_IN = re.compile(
    r"\b(?:as follows|the following|(?:table|figure|shown|see) (?:below|above)"
    r"|this (?:table|figure))\b"
    r"|\bLet | (?:as|by|to|of|is|are|that|the|and|or|with)\.$"
)


@dataclass(frozen=True)
class Sentence:
    """`term` is what the sentence defines. `emphasis` is above 1 where notes put key points."""

    text: str
    term: str = ""
    emphasis: float = 1
    is_heading: bool = False

    @property
    def is_complete(self) -> bool:
        """Whether it stands without a formula, table or list that followed it."""
        return not (self.text.endswith((":", "?")) or _LEAD_IN.search(self.text))


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in _BOUNDARY.split(text) if sentence]


def extract_sentences(blocks: list[Block]) -> list[Sentence]:
    """Tables count only in notes that have little else."""
    has_prose = sum(count_words(b.text) for b in blocks if not b.is_row) >= _MIN_PROSE_WORD_COUNT
    sentences: dict[str, Sentence] = {}
    section_emphasis = 1.0
    for block in blocks:
        if block.level:
            section_emphasis = 2.5 if _OVERVIEW_HEADING.search(block.text) else 1
        is_listed_reference = (
            block.marker and _REFERENCE.search(block.text) and _YEAR.search(block.text)
        )
        is_dateline = (
            count_words(block.text) <= 7 and block is blocks[0] and DATE.search(block.text)
        )
        is_logistics = is_dateline or _ASSIGNMENT.match(block.text)
        if not (is_listed_reference or is_logistics or (block.is_row and has_prose)):
            for sentence in _read_block(block, section_emphasis):
                sentences.setdefault(sentence.text.casefold(), sentence)
    return list(sentences.values())


def _read_block(block: Block, emphasis: float) -> Iterator[Sentence]:
    text = _CITATION.sub("", _render_row(block) if block.is_row else block.text)
    term = ""
    if not block.marker and _FORMULA_CONTINUATION.match(text):
        emphasis *= 0.2
    if not block.level and (definition := _DEFINITION.match(text)):
        if _LABEL.fullmatch(definition[1]):
            text = text[definition.end() :]
            emphasis *= 0.7
        elif _is_readable(definition[1]):
            term = definition[1]
            text = _render_definition(term, text[definition.end() :])
    for index, part in enumerate(split_sentences(text)):
        part = " ".join(part.split()[:_MAX_SENTENCE_WORD_COUNT])
        if not (part and _is_readable(part)) or _REFERENCE.search(part):
            if term and not index:
                yield Sentence(f"{term}:", term)
        elif index:
            yield Sentence(_punctuate_sentence(part), emphasis=emphasis)
        else:
            yield Sentence(
                _punctuate_sentence(part), term, emphasis * (1.6 if term else 1.25), block.level > 0
            )


def _render_row(block: Block) -> str:
    cells = [cell for cell in block.cells if re.search(r"[^\W\d_]{2}", cell)]
    if len(cells) < 2 or (len(block.cells) > 3 and max(map(count_words, cells)) < 5):
        return ""
    return f"{cells[0]}: {', '.join(cells[1:])}"


def _render_definition(term: str, definition: str) -> str:
    """Omits the term when the definition's first sentence repeats it."""
    name = term.partition(" (")[0].casefold()
    repeats_term = name in split_sentences(definition)[0].casefold() and count_words(definition) > 7
    return definition if repeats_term else f"{term}: {definition}"


def _is_readable(text: str) -> bool:
    """Whether `text` is mostly words, rather than a formula or data."""
    tokens = text.split()
    words = [token for token in tokens if _WORD.fullmatch(token) and len(token) > 1]
    has_long_word = any(sum(map(str.isalpha, token)) >= 3 for token in words)
    neutral_count = sum(token in ("a", "A", "I", "-", "–", "&", "/") for token in tokens)
    return has_long_word and len(words) >= 0.74 * (len(tokens) - neutral_count)


def _punctuate_sentence(text: str) -> str:
    text = text.rstrip(" ,;")
    if text.partition(" ")[0].islower():
        text = text[0].upper() + text[1:]
    return text if SENTENCE_END.search(text) or text.endswith(":") else f"{text}."
