"""The text patterns that page layout and notes analysis share."""

import re

BULLETS = "•●○◦▪▫■□❒❑❖▶►▸▹➢➤➔‣⁃∙·◆◇★☆✓✔☐・"
CJK = "\u3000-\u30ff\u3400-\u9fff\uff00-\uffef"
CORRECT_MARK = "✓"
SOFT_HYPHEN = "\xad"
PHONETIC_LETTERS = "ˈˌːəɪʊʃʒŋɒɔɑɜʌæð"
RIGHT_TO_LEFT = "\u0590-\u08ff"

CJK_CHARACTER = re.compile(f"[{CJK}]")
WORD = re.compile(rf"[^\W\d_]{{3}}|[{CJK}]")
TRANSCRIPTION = rf"[/\[](?=[^/\]]{{0,30}}[{PHONETIC_LETTERS}])[^/\]]{{1,40}}[/\]]"
# The marks that an exam question is worth.
MARK_COUNT = re.compile(r"[(\[]\d{1,2} (?i:marks?|points?|pts?\.?)[)\]]|\[\d{1,2}\]")
OPTION_MARKER = re.compile(r"\(?[a-eA-E][.)]\s*")
_NUMBER = r"\(?\d{1,3}[.)]|\(?[a-hA-H]\)|[a-h]\.|\(?[ivx]{1,4}[.)]"
LIST_MARKER = re.compile(
    rf"(?P<bullet>[{BULLETS}]\s*|[-–—*+>](?:\s+|$))"
    rf"|(?P<number>(?:{_NUMBER})(?:\s+|$)|\d{{1,3}}[.)．、](?=[^\W\d]))"
)
QUESTION_LABEL = re.compile(
    r"Q\.? ?\d{1,3}(?:\s+(?![:.)–-])|$)|(?:Q|Ques|(?i:question))\s?\.?\s?\d{0,3}\s?[:.)–-]\s*"
)
ANSWER_LABEL = re.compile(
    r"(?!answer\.)(?:A(?!-\w)|(?i:ans|(?:correct )?answer|solution))\s?\d{0,3}\s?[:;.)–-]"
    r"(?:\s?[:–-](?=\s))?\s*|(?:→|=>|->)\s*"
)
# The delimiters between a term and its meaning, by name, the least ambiguous first.
SEPARATORS = {
    "tab": re.compile(r"\s?\t\s*"),
    "leader": re.compile(r"\s?(?:(?:\. ?){4,}+|…{2,}+|_{3,}+)\s*"),
    "arrow": re.compile(r"\s?(?:<?[-=]>|[→⇒↔⟶])\s*"),
    # After a comma, a hyphen starts an inflected ending: "der Tisch, -e".
    "dash": re.compile(r"(?!(?<=,)\s-)\s[-–—−~]{1,2}\s*|(?<=[^\s\d-])[-–]{1,2}\s+(?!and |or )"),
    "colon": re.compile(r"\s?(?:(?<!\d)::?(?!//)|:(?=\s|$)|：)-?\s*"),
    "equals": re.compile(r"\s?[=＝]\s*"),
    "long_dash": re.compile(r"(?<=\D)[—–]\s*"),
}
# A term in another script, and then its meaning in Latin letters.
TWO_SCRIPT_ENTRY = re.compile(
    rf"^[\u0370-\u1dff\u1f00-\u1fff\uac00-\ud7af{CJK}][^A-Za-z]*\s[A-Za-z][ -~]*$"
)
SENTENCE_END = re.compile(r"[.!?。！？][\"”’')\]]*(?: ?\*+)?$")
_ENTRY_START = re.compile(
    r"(?:[^\s,.;:]+ ){0,3}[^\s,.;:]+"
    r"(?:\s?[:：=→](?!//)|\s?[-–—]\s|\s\((?:n|v|adj|adv|noun|verb|adjective)\.?\))"
)


def starts_entry(text: str) -> bool:
    """Whether `text` starts with a short term and a separator."""
    return _ENTRY_START.match(text) is not None


def share_separator(first: str, second: str) -> bool:
    """Whether both lines have a separator that running text seldom has twice in a row."""
    patterns = [TWO_SCRIPT_ENTRY, *(SEPARATORS[name] for name in ("leader", "arrow", "equals"))]
    return any(pattern.search(first) and pattern.search(second) for pattern in patterns) or any(
        first.count(mark) == second.count(mark) == 1 for mark in (" - ", " – ", " — ", " / ", ": ")
    )


def starts_item(text: str) -> bool:
    """Whether `text` starts with a list marker, a question label or an answer label."""
    return any(pattern.match(text) for pattern in (LIST_MARKER, QUESTION_LABEL, ANSWER_LABEL))


def count_words(text: str) -> int:
    """Counts two CJK characters as one word, since those scripts have no spaces."""
    if text.isascii():
        return len(text.split())
    return max(len(text.split()), len(CJK_CHARACTER.findall(text)) // 2)


def join_wrapped_text(first: str, second: str) -> str:
    """Joins two lines of a paragraph, marking a hyphen at the break for `resolve_hyphens`."""
    if not first or not second:
        return first + second
    if first[-1] == "-" and first[-2:-1].isalpha():
        return first[:-1] + SOFT_HYPHEN + second if second[0].islower() else first + second
    if CJK_CHARACTER.match(first[-1]) and CJK_CHARACTER.match(second):
        return first + second
    return f"{first} {second}"


def resolve_hyphens(text: str) -> str:
    """Keeps a line-end hyphen only where the rest of `text` shows the word to be a compound."""
    if SOFT_HYPHEN not in text:
        return text
    words = set(re.findall(rf"[\w{SOFT_HYPHEN}]+", text.lower()))

    def resolve_word(match: re.Match[str]) -> str:
        parts = match[0].lower().split(SOFT_HYPHEN)
        is_compound = "".join(parts) not in words and all(
            len(part) >= 3 and part in words for part in parts
        )
        return match[0].replace(SOFT_HYPHEN, "-" if is_compound else "")

    return re.sub(rf"\b\w+(?:{SOFT_HYPHEN}\w+)+", resolve_word, text)
