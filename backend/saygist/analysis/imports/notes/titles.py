"""Finds the title of notes, and recognizes the headings that teach nothing."""

import re
from itertools import pairwise

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.patterns import (
    QUESTION_LABEL,
    SENTENCE_END,
    count_words,
    starts_entry,
)
from saygist.analysis.text.stop_words import parse_words

MAX_TITLE_LENGTH = 90
UNIT_LABEL = re.compile(
    r"(?:week|wk|month|unit|module|chapter|ch|lecture|lesson|part|section|session|day|topic|class)s?\.?"
    r" ?(?:[-–—] ?)?"
    r"(?:\d{1,2}(?:[-–&]\d{1,2})?|[IVX]{1,4}|one|two|three|four|five|six|seven|eight|nine|ten)\b",
    re.I,
)
_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?"
)
WEEKDAY = r"(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b"
_DAY_NUMBER = r"\d{1,2}(?:st|nd|rd|th)?"
_DAY = (
    rf"(?:(?:{WEEKDAY}|tu|th|[mtwrf])\.?,? )?(?:{_MONTH} (?:\d{{4}}|{_DAY_NUMBER})"
    rf"|(?:\d{{1,2}} ?[-–] ?)?{_DAY_NUMBER} {_MONTH}(?: \d{{4}})?"
    r"|\d{1,2}/\d{1,2}(?:/\d{2,4})?)"
)
# One day, or a range of days.
DATE = re.compile(rf"\(?{_DAY}(?: ?[-–&,] ?(?:{_DAY}|\d{{1,4}}))?\b\)?", re.I)
_TRAILING_DATE = re.compile(rf" (?=\()(?!.*\d{{4}}){DATE.pattern}$", re.I)
_FULL_DATE = re.compile(rf"{DATE.pattern}(?:,? \d{{4}})?", re.I)
_DATED_PREFIX = re.compile(r"(?:\w+ ){1,2}\d{1,2}/\d{1,2}(?:/\d{2,4})? ?[-–—:] (?=\w)")
_DURATION = re.compile(r" [(\[]\d+ ?(?:hours?|hrs?|lectures?|weeks?|periods?)\.?[)\]]$", re.I)
_WORKSHEET_LABEL = re.compile(r"vocab\w*|word list|key terms|glossary|test bank|worksheet", re.I)
_NUMBERED_TITLE = re.compile(r"[^\W\d]{4,} \d{1,2}: ")
_FORM_LINE = re.compile(r"(?:name|date):.*(?:date|period|class):", re.I)
_SECTION_NUMBER = re.compile(r"(?:\d{1,2}(?:\.\d{1,2})*\.?|[IVX]{1,4}\.?(?= [A-Z])|[A-H][.:])\s+")
_DOCUMENT_LABEL = re.compile(
    r"(?:(?:course|class|lecture|study|revision|my) )?(?:syllabus|notes|guide|outline|handout)",
    re.I,
)
READING_HEADING = re.compile(
    r"(?:(?:further|required|recommended|suggested|optional|additional|course|core|and) )*"
    r"(?:readings?(?: list)?|references|bibliography|(?:text ?)?books?|texts?|works cited|sources"
    r"|literature|resources|materials)(?: (?:and|&) \w+)?",
    re.I,
)
_STRUCTURAL_HEADINGS = (
    "abstract",
    "introduction",
    "overview",
    "background",
    "conclusion",
    "summary",
)
_ADMINISTRATIVE = re.compile(
    r"(?:(?:course|class|learning|student|tentative|weekly|general|table of) )*"
    r"(?:contents|index|description|audience|format|objectives|outcomes|goals|aims|activities"
    r"|schedule|calendar|outline|agenda|information|logistics|prerequisites|requirements|grading"
    r"|grades|assessments?|assignments?|homework|attendance|participation|instructors?|contact"
    r"|office hours|acknowledge?ments?|thank you|thanks|questions|exercises|appendix|licen[cs]e"
    r"|copying|copyright|contributors|revision history|about (?:me|us)"
    r"|preface|about the authors?|wrap(?:ping)?[ -]up|evaluation|exams?|quizzes|projects?)\W*"
    r"|(?:grading|late|attendance|course|class|university|make-?up|collaboration|honou?r) "
    r"(?:polic\w+|work|scale|code).*|academic (?:integrity|honesty).*|.*\baccommodations?\b.*"
    r"|announcements|reminders|students with disabilities|(?:use of )?(?:generative )?ai policy"
    r"|use of (?:generative )?ai|mental health and well(?:ness|-?being)|title ix"
    r"|.*\bdue|what you(?: will|['’]ll) learn|no class.*|reading week",
    re.I,
)
# A heading that has an event word, and otherwise only these modifiers, teaches no subject.
_EVENT_WORDS = parse_words(
    """
    exam exams examination midterm midterms final finals quiz review revision break recess holiday
    holidays presentations no rest mock past syllabus welcome course catch
    """
)
_EVENT_MODIFIERS = parse_words(
    """
    and for in of the class classes lecture day week session term half mid unit student group
    project projects paper papers practice test due spring summer fall autumn winter reading study
    thanksgiving easter christmas i ii iii up to intro introduction introductions overview
    """
)


def is_administrative(heading: str) -> bool:
    heading = clean_heading(heading)
    words = set(re.findall(r"[^\W\d]+", re.split("[(,]", heading)[0].lower()))
    is_event = not words.isdisjoint(_EVENT_WORDS) and words <= _EVENT_WORDS | _EVENT_MODIFIERS
    return is_event or bool(
        _ADMINISTRATIVE.fullmatch(heading) or READING_HEADING.fullmatch(heading)
    )


def is_structural(heading: str) -> bool:
    """Whether `heading` names a part of any document, and so says nothing of its subject."""
    return heading.lower() in _STRUCTURAL_HEADINGS


def clean_heading(heading: str) -> str:
    """Removes the numbering, date and duration, and turns capitals into sentence case."""
    text = _DURATION.sub("", _DATED_PREFIX.sub("", heading.strip()))
    for prefix in (UNIT_LABEL, _SECTION_NUMBER, DATE):
        if (match := prefix.match(text)) and (rest := text[match.end() :].lstrip(" .,:–—-\t")):
            is_one_phrase = prefix is not _SECTION_NUMBER and rest[0].islower()
            needs_label = prefix is UNIT_LABEL and _WORKSHEET_LABEL.fullmatch(rest)
            text = text if needs_label or (is_one_phrase and text[match.end()] == " ") else rest
    text = " ".join(_TRAILING_DATE.sub("", text).split()).rstrip(" :.–—-")
    if len(text) > MAX_TITLE_LENGTH:
        text = text.partition(" (")[0]
    if len(text) > MAX_TITLE_LENGTH:
        text = text[:MAX_TITLE_LENGTH].rpartition(" ")[0] or text[:MAX_TITLE_LENGTH]
    if text.isupper() and len(text) > 6:
        return text.capitalize()
    return text[:1].upper() + text[1:] if text.partition(" ")[0].islower() else text


def find_title_index(blocks: list[Block]) -> int | None:
    """The title is the top heading before the body text, or else a short first line."""
    if (title_index := _find_title_after_date(blocks)) is not None:
        return title_index
    candidates = []
    for index, block in enumerate(blocks[:8]):
        if _FORM_LINE.match(block.text):
            continue
        is_body = block.marker or block.is_row or count_words(block.text) > 16
        if (is_body and not block.level) or QUESTION_LABEL.match(block.text):
            break
        is_label = _DOCUMENT_LABEL.fullmatch(block.text) or is_administrative(block.text)
        is_plain_title = (
            index <= 1
            and count_words(block.text) <= 10
            and block.text[0].isalnum()
            and not SENTENCE_END.search(block.text)
            and (_NUMBERED_TITLE.match(block.text) or not starts_entry(block.text))
        )
        has_word = re.search(r"[^\W\d]\w", block.text) and not DATE.fullmatch(block.text)
        if (block.level or is_plain_title) and has_word and not is_label:
            candidates.append(index)
    return min(candidates, key=lambda index: blocks[index].level or 9, default=None)


def _find_title_after_date(blocks: list[Block]) -> int | None:
    """A student's paper opens with their name, teacher, class and date, and then the title."""
    if any(block.level for block in blocks[:3]):
        return None
    for index, (date, title) in enumerate(pairwise(blocks[2:6]), start=3):
        is_short = count_words(title.text) <= 10 and not (title.marker or title.is_row)
        if _FULL_DATE.fullmatch(date.text) and is_short and not starts_entry(title.text):
            return index
    return None
