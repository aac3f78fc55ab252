"""Tells whether a speaker asserts a claim, or mentions it to refute it or as a supposition."""

import re

from saygist.analysis.scoring.passage import Passage

LOOK_BEHIND_TOKEN_COUNT = 9
LOOK_AHEAD_TOKEN_COUNT = 12

_REPORTED_BELIEF = re.compile(
    r"\b(myths?|misconceptions?|misunderstanding|mistakenly|wrongly|mistake|tempting|contrary"
    r"|whether|thing about|(is|are|was|were) (much |far )?more than(?! \d)"
    r"|(people|many|some|us|they|everyone|everybody|folks|most|scientists|critics|kids)"
    r" (\w+ ){0,2}(think|thinks|thought|believes?|believed|assumes?|assumed|imagine|say|says|claim)"
    r"|(might|may|would|could|to|often|commonly|widely|once|not) "
    r"(think|thought|believed?|assumed?|expect|imagined?|hear|said)"
    r"|(common|popular|old) (\w+ )?(idea|belief|story|view|assumption)"
    r"|not (\w+ )?(true|that|mean|like|because|saying|the case|the same as|as if)"
    r"|(not|more than) (just|simply|only|merely)( \w+){0,4}$"
    r"|(seems?|looks?|sounds?|feels?) (like|as))\b"
)
_RETRACTION = re.compile(
    r"\b((is|was) (\w+ )?a (\w+ )?(myth|misconception)|(that|which|this|it) (is|was) (\w+ )?"
    r"(wrong|false|nonsense|not (\w+ )?(true|right|correct|the case|how))"
    r"|but (actually|really|in fact|in reality|no)"
    r"|but (it|they|that) (\w+ )?(does|do|did|is|are|was|were|can) not"
    r"|(no|wait) (wait|sorry|no)|sorry|^(is|are|was|were|do|does|did|can|will) not)\b"
)
_DENIAL = re.compile(r"\b(true|case) that\b")
_SUPPOSITION = re.compile(r"\b(if|unless|when|say|imagine|suppose|example|without|otherwise)\b")


def is_refuted(passage: Passage, first_index: int, last_index: int) -> bool:
    before = passage.join_words(first_index - LOOK_BEHIND_TOKEN_COUNT, last_index)
    before = before.rpartition(" but ")[2]
    after = passage.join_words(last_index + 1, last_index + LOOK_AHEAD_TOKEN_COUNT)
    return bool(_REPORTED_BELIEF.search(before) or _RETRACTION.search(after))


def is_denied(passage: Passage, token_index: int) -> bool:
    """Tells whether "not true that" precedes the negated token at `token_index`."""
    before = passage.join_words(token_index - LOOK_BEHIND_TOKEN_COUNT, token_index)
    return bool(_DENIAL.search(before))


def is_supposed(passage: Passage, token_index: int) -> bool:
    before = passage.join_words(token_index - LOOK_BEHIND_TOKEN_COUNT, token_index)
    return bool(_SUPPOSITION.search(before))
