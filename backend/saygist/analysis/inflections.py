"""A reduction that is lighter than stemming, for matching the names of subjects.

A stemmer merges words that name different subjects: organ and organic, universe and university,
community and communism, animal and animation.
"""

import re
from functools import lru_cache

from saygist.analysis.text.stems import normalize_spelling

_PLURAL_ENDING = re.compile(r"(?<=\w{2}[^su])(?<!is)(?<!physic)(?<!mechanic)(?<!new)s$")
_FINAL_VOWELS = re.compile(r"(?<=\w{2})(ie|y)$|(?:(?<=\w[sxzo])|(?<=[cs]h))e$")


@lru_cache(maxsize=100_000)
def reduce_inflection(word: str) -> str:
    """Returns a form that the singular, the plural and both spellings of `word` share."""
    singular = _PLURAL_ENDING.sub("", normalize_spelling(word))
    return _FINAL_VOWELS.sub(lambda match: "y" if match[1] else "", singular)
