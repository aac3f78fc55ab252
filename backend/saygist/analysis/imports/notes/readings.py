"""Keeps the reading of a term in a non-Latin script: its kana or its romanization."""

import re
from statistics import fmean

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.languages import LATIN, detect_script
from saygist.analysis.imports.patterns import PHONETIC_LETTERS, SEPARATORS, count_words

_READING_HEADER = re.compile(
    r"pinyin|r[oō]maji|romani[sz]ation|transliteration|pronunciation|reading|拼音", re.I
)
_PRONUNCIATION = re.compile(rf"^[\[/].*[\]/]$|[{PHONETIC_LETTERS}āǎēěīǐōǒūǔ]")
_FURIGANA = re.compile(r"[\u3400-\u9fff々]{1,12}+ ?[(（]([\u3040-\u30ff]+)[)）]")
_ANNOTATION = re.compile(r"(?<=\S) ?[(（][^()（）]*[)）]|^\[[^\]]*\](?=\S)|※.*")
_MAX_LENGTH_RATIO = 4


def is_pronunciation(column: list[str]) -> bool:
    return fmean(bool(_PRONUNCIATION.search(cell)) for cell in column) > 0.4


def split_reading_entries(blocks: list[Block]) -> list[Block]:
    """Turns each line such as "水 - みず - water" into a table row."""
    result = []
    for block in blocks:
        parts = SEPARATORS["dash"].split(block.text)
        has_reading = len(parts) == 3 and detect_script(parts[0]) not in (LATIN, None)
        is_entry = has_reading and not block.level and count_words(parts[1]) <= 4
        result.append(Block("\t".join(parts)) if is_entry else block)
    return result


def find_reading_index(
    header: list[str], columns: list[list[str]], prompt_index: int, answer_index: int
) -> int | None:
    """Returns the first column between the prompt and the answer that spells the prompt again."""
    prompts = "".join(columns[prompt_index])
    script = detect_script(prompts)
    if script in (LATIN, None):
        return None
    for index in range(prompt_index + 1, answer_index):
        text = _FURIGANA.sub(r"\1", "".join(columns[index]))
        # An example sentence is in the same script, and much longer.
        is_kana = script == detect_script(text) == "cjk" and (
            len(text) < _MAX_LENGTH_RATIO * len(prompts)
        )
        if is_kana or _READING_HEADER.search(header[index]) or is_pronunciation(columns[index]):
            return index
    return None


def append_reading(term: str, reading: str) -> str:
    """Parentheses make the reading optional in an answer. A word may have only its reading."""
    reading = _ANNOTATION.sub("", _FURIGANA.sub(r"\1", reading)).strip("[]/ ")
    if not any(map(str.isalnum, term)):
        return reading
    is_redundant = not any(map(str.isalnum, reading)) or reading in term
    return term if is_redundant else f"{term} ({reading})"
