"""Extracts the positioned words of a PDF page's text layer."""

import ctypes
import math
import re
import sys
import unicodedata
from collections import defaultdict
from functools import cache
from pathlib import Path

import pypdfium2
import pypdfium2.raw as pdfium

from saygist.analysis.imports.layout.geometry import FontStyle, Word
from saygist.analysis.imports.patterns import RIGHT_TO_LEFT

# PDFium reports a hyphen at the end of a line as U+0002, with no line break after it.
_WORD = re.compile(r"[^\s\x02]+\x02?")
_BOLD_FONT_NAME = re.compile(rb"bold|black|heavy|demi|-medi$|cmbx|cmb10|sfbx|[-,]bd|-w[6-9]", re.I)
_ITALIC_FONT_NAME = re.compile(rb"ital|oblique|cmti|-it$", re.I)
_SUSPECT_CHARACTER = re.compile(r"[^ -~\r\n\x02]")
_INVISIBLE = re.compile(r"[\x00-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\ufeff\ufffd-\uffff]")
_COMPATIBILITY_FORM = re.compile(r"[\u2e80-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]+")
_PRIVATE_USE = re.compile(r"[\ue000-\uf8ff]")
_UNMAPPED_GLYPH = re.compile(r"\(cid:\d+\)")
# TeX's older fonts draw an accent as a separate spacing character before its letter.
_COMBINING_ACCENTS = dict(zip("´¨˜ˆ¸ˇ", "\u0301\u0308\u0303\u0302\u0327\u030c", strict=True))
_SPACING_ACCENT = re.compile(f"([{''.join(_COMBINING_ACCENTS)}])([aeiouıncszAEIOUNCSZ])")
_RIGHT_TO_LEFT_WORD = re.compile(f"[{RIGHT_TO_LEFT}]+")
# In a line of mostly right-to-left text, PDFium puts a Latin word's punctuation before the word.
_MOVED_PUNCTUATION = re.compile(r"[:;,.!?]+(?=[A-Za-z])")
_ALEF_LAM = re.compile("[\u0622\u0623\u0625\u0627]\u0644")
_MAX_UNMAPPED_SHARE = 0.05


def rotate_point(x: float, y: float, quarter_turns: int) -> tuple[float, float]:
    """Maps PDF space to a top-down frame in which text at `quarter_turns` is horizontal."""
    return ((x, -y), (y, x), (-x, y), (-y, -x))[quarter_turns]


def extract_words(text_page: pypdfium2.PdfTextPage) -> tuple[list[Word], int] | None:
    """Returns the words in the dominant direction, and that direction in quarter turns.

    Returns None when PDFium cannot map the page's glyphs to Unicode.
    """
    handle = text_page.raw
    text = _restore_ligatures(_read_characters(text_page), text_page)
    unmapped_count = sum(
        pdfium.FPDFText_HasUnicodeMapError(handle, match.start()) == 1
        for match in _SUSPECT_CHARACTER.finditer(text)
    )
    if unmapped_count > _MAX_UNMAPPED_SHARE * len(text):
        return None

    first, last, matrix = pdfium.FS_RECTF(), pdfium.FS_RECTF(), pdfium.FS_MATRIX()
    origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
    font_name = ctypes.create_string_buffer(128)
    words_by_direction: defaultdict[int, list[Word]] = defaultdict(list)
    for match in _WORD.finditer(text):
        index = match.start()
        pdfium.FPDFText_GetMatrix(handle, index, matrix)
        angle = math.atan2(matrix.b, matrix.a) / (math.pi / 2)
        size = abs(pdfium.FPDFText_GetFontSize(handle, index)) * math.hypot(matrix.c, matrix.d)
        word_text = _clean_word(match[0])
        is_diagonal_watermark = abs(angle - round(angle)) > 0.15
        if not word_text or is_diagonal_watermark:
            continue
        turns = round(angle) % 4
        pdfium.FPDFText_GetLooseCharBox(handle, index, first)
        pdfium.FPDFText_GetLooseCharBox(handle, match.end() - 1, last)
        pdfium.FPDFText_GetCharOrigin(handle, index, origin_x, origin_y)
        pdfium.FPDFText_GetFontInfo(handle, index, font_name, len(font_name), None)
        if turns == 0 and first.left > last.left and (moved := _MOVED_PUNCTUATION.match(word_text)):
            word_text = word_text[moved.end() :] + moved[0][::-1]
            pdfium.FPDFText_GetLooseCharBox(handle, index + moved.end(), last)
        if turns % 2:
            left, right = min(first.bottom, last.bottom), max(first.top, last.top)
        else:
            left, right = min(first.left, last.left), max(first.right, last.right)
        if turns >= 2:
            left, right = -right, -left
        if turns == 0 and first.left < last.left and _RIGHT_TO_LEFT_WORD.fullmatch(word_text):
            word_text = word_text[::-1]  # PDFium leaves some words in visual order.
        if size < 2:  # A Type 3 font declares a nominal size and scales its glyphs itself.
            size = max(first.top - first.bottom, first.right - first.left, 2)
        baseline = rotate_point(origin_x.value, origin_y.value, turns)[1]
        words_by_direction[turns].append(
            Word(word_text, left, right, baseline, size, _get_font_style(font_name.value))
        )
    turns = max(words_by_direction, key=lambda key: len(words_by_direction[key]), default=0)
    return words_by_direction[turns], turns


def _read_characters(text_page: pypdfium2.PdfTextPage) -> str:
    """Returns one character for each of PDFium's character indexes."""
    count = text_page.count_chars()
    text: str = text_page.get_text_range()
    if len(text) == count:
        return text.replace("\ufffe", "\x02")
    # The bulk call omits control characters and merges surrogates, which shifts the indexes.
    codes = (pdfium.FPDFText_GetUnicode(text_page.raw, index) for index in range(count))
    return "".join(chr(min(code, sys.maxunicode)) for code in codes)


def _restore_ligatures(text: str, text_page: pypdfium2.PdfTextPage) -> str:
    """PDFium reverses the two letters of the Arabic lam-alef ligature, which share one box."""

    def restore_order(match: re.Match[str]) -> str:
        alef, lam = (text_page.get_charbox(match.start() + offset) for offset in (0, 1))
        return match[0][::-1] if alef == lam else match[0]

    return _ALEF_LAM.sub(restore_order, text)


def extract_words_with_pdfplumber(path: Path, page_index: int) -> list[Word]:
    """Reads fonts whose character maps PDFium misreads. Returns no words if these fail too."""
    import pdfplumber  # Deferred: few documents need it, and it is slow to import.

    with pdfplumber.open(path, pages=[page_index + 1]) as document:
        page = document.pages[0]
        entries = page.extract_words(use_text_flow=True, x_tolerance_ratio=0.15, return_chars=True)
    if sum("(cid:" in entry["text"] for entry in entries) > 0.3 * len(entries):
        return []
    return [
        Word(
            text,
            entry["x0"],
            entry["x1"],
            -entry["chars"][0]["matrix"][5],
            max(entry["chars"][0]["size"], 2),
            _get_font_style(str(entry["chars"][0]["fontname"]).encode()),
        )
        for entry in entries
        if (text := _clean_word(_UNMAPPED_GLYPH.sub("", entry["text"])))
    ]


@cache
def _get_font_style(font_name: bytes) -> FontStyle:
    if _BOLD_FONT_NAME.search(font_name):
        return FontStyle.BOLD
    return FontStyle.ITALIC if _ITALIC_FONT_NAME.search(font_name) else FontStyle.REGULAR


def _clean_word(text: str) -> str:
    if text.isascii() and text.isprintable():
        return text
    # PDFium returns a supplementary character as two UTF-16 code units.
    text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
    text = _INVISIBLE.sub("", text.replace("\x02", "-").replace("\xad", "-"))
    if _PRIVATE_USE.fullmatch(text):
        return "•"  # Word processors draw bullets from the private-use range of a symbol font.
    text = _SPACING_ACCENT.sub(
        lambda match: match[2].replace("ı", "i") + _COMBINING_ACCENTS[match[1]], text
    )
    text = _COMPATIBILITY_FORM.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return unicodedata.normalize("NFC", _PRIVATE_USE.sub("", text)).strip()
