"""Turns a statement into the question that it answers, for a short subject and a known verb."""

import re

from saygist.analysis.text.stop_words import STOP_WORDS
from saygist.analysis.word_frequency import count_english_uses

_MAX_SUBJECT_WORD_COUNT = 4
_ARTICLES = ("the", "a", "an")
# Each entry is a base form, its past tense, and the preposition that precedes its object, if any.
_VERBS = """
    absorb absorbed, affect affected, allow allowed, argue argued, bind bound to, block blocked,
    bring brought, build built, carry carried, cause caused, consist consisted of,
    contain contained, control controlled, convert converted, create created, depend depended on,
    describe described, determine determined, discover discovered, establish established,
    explain explained, include included, introduce introduced, invent invented, involve involved,
    lead led to, measure measured, prevent prevented, produce produced, propose proposed,
    protect protected, provide provided, reduce reduced, regulate regulated, release released,
    rely relied on, require required, result resulted in, show showed, store stored
"""
_DEFINITION = re.compile(r"(.+?) (is|are|was|were) (?:an?|the) ")
_NAME_SHAPE = re.compile(r"\w[A-Z]|\w{3}(?:ese|ian|ish|[ce]an)$")
_MODIFIER = re.compile(r"\w+(?:ed|ly)")


def _build_predicates() -> dict[str, tuple[str, str]]:
    """Maps "depends on" to ("does", "depend on"), and likewise for each form of each verb."""
    predicates = {}
    for base, past, *preposition in map(str.split, _VERBS.split(",")):
        present = re.sub(r"(?<=sh)s$", "es", re.sub(r"ys$", "ies", f"{base}s"))
        for form, auxiliary in ((base, "do"), (present, "does"), (past, "did")):
            predicates[" ".join([form, *preposition])] = auxiliary, " ".join([base, *preposition])
    return predicates


_PREDICATES = _build_predicates()
_STATEMENT = re.compile(rf"(.+?) ({'|'.join(_PREDICATES)}) (?=\w)(?!(?:by|in|of|to|is|are|as)\b)")


def convert_to_question(statement: str, notes: str) -> str | None:
    """`notes` shows whether the first word of `statement` is a name, which keeps its capital."""
    if (match := _DEFINITION.match(statement)) and _is_subject(match[1]):
        return f"What {match[2]} {_restore_case(match[1], match[2], notes)}?"
    if (match := _STATEMENT.match(statement)) and _is_subject(match[1]):
        auxiliary, verb = _PREDICATES[match[2]]
        # After a singular noun, a base form is the rest of a compound: "birth control".
        if auxiliary != "do" or match[1].endswith("s"):
            return f"What {auxiliary} {_restore_case(match[1], auxiliary, notes)} {verb}?"
    return None


def _is_subject(text: str) -> bool:
    words = text.lower().split()
    words = words[1:] if words[0] in _ARTICLES else words
    return (
        0 < len(words) <= _MAX_SUBJECT_WORD_COUNT
        and all(word.replace("-", "").isalpha() for word in words)
        and not any(word in STOP_WORDS and word != "of" for word in words)
        and not _MODIFIER.fullmatch(words[-1])
    )


def _restore_case(subject: str, auxiliary: str, notes: str) -> str:
    """Lowers the sentence's initial capital, unless the first word is likely to be a name."""
    first, *others = subject.split()
    is_name = first.lower() not in _ARTICLES and (
        not count_english_uses(first.lower())
        or _NAME_SHAPE.search(first)
        or re.search(rf"[a-z,] {first}\b", notes)
        or (others[0].istitle() if others else auxiliary in ("did", "was"))
    )
    return subject if is_name else subject[0].lower() + subject[1:]
