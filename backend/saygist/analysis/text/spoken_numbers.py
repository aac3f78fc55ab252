"""Reads numbers as people say them: "seventeen eighty nine", "4.5 billion", "a hundred"."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal

_UNITS = """
    zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen
"""
_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_DECADES = "twenties thirties forties fifties sixties seventies eighties nineties"
_UNIT_VALUES = {word: value for value, word in enumerate(_UNITS.split())}
_TENS_VALUES = {
    word: 10 * value for words in (_TENS, _DECADES) for value, word in enumerate(words.split(), 2)
}
_SCALES = {
    "hundred": 100,
    "thousand": 10**3,
    "million": 10**6,
    "billion": 10**9,
    "trillion": 10**12,
}
_NUMBER_WORDS = frozenset([*_UNIT_VALUES, *_TENS_VALUES, *_SCALES])
_NUMERAL = re.compile(r"([0-9]{1,15}(?:\.[0-9]{1,9})?)s?")
_CENTURY_RANGE = range(10, 21)


def find_numbers(words: Sequence[str]) -> Iterator[tuple[str, int, int]]:
    """Yields the digits, the start index and the end index of each number in `words`."""
    end_index = 0
    for index, word in enumerate(words):
        is_number = word in _NUMBER_WORDS or (word[0].isdigit() and _NUMERAL.fullmatch(word))
        if is_number and index >= end_index:
            value, end_index = _read_year(words, index) or _read_quantity(words, index)
            yield f"{Decimal(value).normalize():f}", index, end_index


def _get_word(words: Sequence[str], index: int) -> str:
    return words[index] if index < len(words) else ""


def _read_below_hundred(words: Sequence[str], index: int) -> tuple[int, int] | None:
    word = _get_word(words, index)
    if word in _TENS_VALUES:
        unit = _UNIT_VALUES.get(_get_word(words, index + 1), 0)
        if 1 <= unit <= 9:
            return _TENS_VALUES[word] + unit, index + 2
        return _TENS_VALUES[word], index + 1
    return (_UNIT_VALUES[word], index + 1) if word in _UNIT_VALUES else None


def _read_year(words: Sequence[str], index: int) -> tuple[Decimal, int] | None:
    century = _UNIT_VALUES.get(words[index]) or _TENS_VALUES.get(words[index])
    if century is None or century not in _CENTURY_RANGE:
        return None
    has_leading_zero = _get_word(words, index + 1) in ("oh", "o")
    year = _read_below_hundred(words, index + 1 + has_leading_zero)
    if year is None or (year[0] < 10) != has_leading_zero or _get_word(words, year[1]) in _SCALES:
        return None
    return Decimal(century * 100 + year[0]), year[1]


def _read_coefficient(words: Sequence[str], index: int) -> tuple[Decimal, int]:
    if numeral := _NUMERAL.fullmatch(words[index]):
        return Decimal(numeral[1]), index + 1
    whole, index = _read_below_hundred(words, index) or (1, index)
    if list(words[index : index + 3]) == ["and", "a", "half"]:
        return whole + Decimal("0.5"), index + 3
    decimals = ""
    if _get_word(words, index) == "point":
        while (digit := _UNIT_VALUES.get(_get_word(words, index + 1 + len(decimals)), 10)) < 10:
            decimals += str(digit)
    if decimals:
        return Decimal(f"{whole}.{decimals}"), index + 1 + len(decimals)
    return Decimal(whole), index


def _read_quantity(words: Sequence[str], index: int) -> tuple[Decimal, int]:
    total = Decimal(0)
    group, index = _read_coefficient(words, index)
    while scale := _SCALES.get(_get_word(words, index)):
        if scale == 100:
            group = (group % 1000 or Decimal(1)) * scale
        else:
            total, group = total + group * scale, Decimal(0)
        index += 1
        has_conjunction = _get_word(words, index) == "and"
        if remainder := _read_below_hundred(words, index + has_conjunction):
            group, index = group + remainder[0], remainder[1]
    return total + group, index
