"""Maps the inflections and the US and UK spellings of a word to one stem."""

import re
from functools import lru_cache

import Stemmer  # type: ignore[import-not-found]  # PyStemmer is a C extension without stubs.

# The rules only have to give both spellings the same result, which need not be a word.
_SPELLING_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=\w{3})([iy])s(?=(e|es|ed|er|ers|ing|ation|ations|ational)$)", r"\1z"),
        (
            r"(?:(?<=\w{3})|(?<=^od))our(?=(s|ed|ing|ful|less|able|ite|ites|al|hood|er|ers|ism|ist)?$)",
            "or",
        ),
        (r"(?<=\w[a-z][tb])re(?=s?$)", "er"),
        (r"(?<=[hnpc])ae(?=[a-z]{2})|^ae(?=s|on)|(?<=k)ae|(?<=^f)[ao]e(?=[ct])|^oe|(?<=rh)oe", "e"),
        (r"(?<=\w{3})ogue(?=s?$)", "og"),
        (r"(?<=defen|offen|licen)c", "s"),
        (r"^practis|^practiz", "practic"),
        (r"^programme(?=s?$)", "program"),
        (r"^sulph", "sulf"),
        (r"^sceptic", "skeptic"),
        (r"^aluminium", "aluminum"),
        (r"^grey", "gray"),
        (r"^mould", "mold"),
        (r"^plough", "plow"),
        (r"^tyre(?=s?$)", "tire"),
        (r"^ageing$", "aging"),
        (r"^judgement", "judgment"),
    ]
]

# Each group starts with the base form. Forms that are also common base forms are left out.
_IRREGULAR_GROUPS = """
    become became, begin began begun, bend bent, bite bitten, blow blew blown, break broke broken,
    bring brought, build built, burn burnt, buy bought, catch caught, choose chose chosen,
    come came, deal dealt, dig dug, draw drew drawn, drink drank drunk, drive drove driven,
    eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought, find found, flee fled,
    fly flew flown, forget forgot forgotten, freeze froze frozen, give gave given, grow grew grown,
    hear heard, hide hid hidden, hold held, keep kept, know knew known, lead led, learn learnt,
    lend lent, lose lost, make made, meet met, overthrow overthrew overthrown, pay paid,
    ride rode ridden, rise rose risen, run ran, say said, see saw seen, seek sought, sell sold,
    send sent, shake shook shaken, shoot shot, show shown, shrink shrank shrunk, sing sang sung,
    sink sank sunk, sit sat, sleep slept, speak spoke spoken, spend spent, spin spun, stand stood,
    steal stole stolen, stick stuck, strike struck, take took taken, teach taught, tell told,
    think thought, throw threw thrown, understand understood, wake woke woken, wear wore worn,
    win won, write wrote written, child children, man men, woman women, foot feet, tooth teeth,
    mouse mice, leaf leaves, half halves, bacteria bacterium, fungus fungi, nucleus nuclei,
    stimulus stimuli, mitochondria mitochondrion, phenomenon phenomena, criterion criteria,
    hypothesis hypotheses, crisis crises, gas gases gasses, virus viruses, lens lenses,
    big bigger biggest, small smaller smallest, large larger largest, high higher highest,
    low lower lowest, fast faster fastest, slow slower slowest, strong stronger strongest,
    weak weaker weakest, long longer longest, short shorter shortest, hot hotter hottest,
    cold colder coldest, warm warmer warmest, cool cooler, heavy heavier heaviest,
    cheap cheaper cheapest, rich richer richest, poor poorer poorest, old older oldest,
    young younger youngest, close closer closest, hard harder hardest, easy easier easiest,
    few fewer, great greater greatest, deep deeper deepest, dense denser, early earlier earliest
"""
_BASE_FORMS = {
    form: group.split()[0] for group in _IRREGULAR_GROUPS.split(",") for form in group.split()
}

# The stemmer's own cache is disabled, because `stem_word` caches whole results.
_STEMMER = Stemmer.Stemmer("english", 0)


def normalize_spelling(word: str) -> str:
    """Returns a form that the US and UK spellings of the lower-case `word` share."""
    for pattern, replacement in _SPELLING_RULES:
        word = pattern.sub(replacement, word)
    return word


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    """Returns the stem of the lower-case `word`."""
    return str(_STEMMER.stemWord(normalize_spelling(_BASE_FORMS.get(word, word))))
