"""Repairs a transcript's misheard words, and finds the parts that explain nothing."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile
from operator import eq

from rapidfuzz import fuzz, process

from saygist.analysis.scoring.arithmetic import scale_between
from saygist.analysis.scoring.corpus import Corpus
from saygist.analysis.scoring.delivery import find_repeated_indexes
from saygist.analysis.scoring.lexicon import get_concept
from saygist.analysis.scoring.passage import Passage
from saygist.analysis.scoring.topic_profile import TopicProfile
from saygist.analysis.text.stems import stem_word
from saygist.analysis.text.stop_words import FUNCTION_WORDS, STOP_WORDS
from saygist.analysis.text.tokens import Token

MIN_REPAIRED_WORD_LENGTH = 5
MIN_REPAIR_SIMILARITY = 82
MIN_JOINED_WORD_LENGTH = 6
QUESTION_PHRASE_LENGTH = 5
# Shorter texts give too few word pairs to judge their order.
MIN_JUDGED_TOKEN_COUNT = 25
LIST_FUNCTION_WORD_SHARE, PROSE_FUNCTION_WORD_SHARE = 0.2, 0.33
SHUFFLED_FLUENCY, PROSE_FLUENCY = -0.05, 0.07


def repair_tokens(profile: TopicProfile, tokens: Sequence[Token]) -> list[Token]:
    """Joins a split topic word ("anti bodies") and restores an unknown word that resembles one."""
    topic_stems = profile.stems
    repaired: list[Token] = []
    for token in tokens:
        if token.word in STOP_WORDS:
            repaired.append(token)
        elif repaired and (joined := _join_tokens(repaired[-1], token, topic_stems)):
            repaired[-1] = joined
        elif _is_unknown(token, topic_stems, profile.corpus) and (
            match := process.extractOne(
                token.stem,
                sorted(stem for stem in topic_stems if stem[:1] == token.stem[:1]),
                scorer=fuzz.ratio,
                score_cutoff=MIN_REPAIR_SIMILARITY,
            )
        ):
            repaired.append(replace(token, stem=match[0]))
        else:
            repaired.append(token)
    return repaired


def _join_tokens(first: Token, second: Token, topic_stems: set[str]) -> Token | None:
    word = first.word + second.word
    if len(word) < MIN_JOINED_WORD_LENGTH or first.word in STOP_WORDS:
        return None
    is_joinable = first.word + second.stem in topic_stems and not (
        first.stem in topic_stems and second.stem in topic_stems
    )
    return Token(word, stem_word(word), first.start, second.end) if is_joinable else None


def _is_unknown(token: Token, topic_stems: set[str], corpus: Corpus) -> bool:
    return (
        len(token.stem) >= MIN_REPAIRED_WORD_LENGTH
        and token.stem.isalpha()
        and token.stem not in topic_stems
        and not corpus.contains_concept(get_concept(token.stem))
    )


def find_unoriginal_indexes(profile: TopicProfile, speech: Passage) -> set[int]:
    """Returns the indexes of the tokens that repeat an earlier phrase or a guiding question."""
    words = speech.words
    text = " ".join(words)
    indexes = find_repeated_indexes(words)
    for question in profile.guide_questions:
        opening = question.words[:QUESTION_PHRASE_LENGTH]
        # A question is recognised by its opening, since an answer can share its other words.
        if " ".join(opening) not in text:
            continue
        for start in range(len(words)):
            following_words = words[start : start + len(question.words)]
            shared_count = sum(takewhile(bool, map(eq, following_words, question.words)))
            if shared_count >= len(opening):
                indexes.update(range(start, start + shared_count))
    return indexes


def measure_coherence(corpus: Corpus, speech: Passage) -> float:
    """Returns 1 for sentences, and 0 for a list of words or words in a random order."""
    words = speech.words
    if len(words) < MIN_JUDGED_TOKEN_COUNT:
        return 1.0
    function_word_share = len([word for word in words if word in FUNCTION_WORDS]) / len(words)
    fluency = corpus.word_order.measure_fluency(words)
    prose_factor = scale_between(
        function_word_share, LIST_FUNCTION_WORD_SHARE, PROSE_FUNCTION_WORD_SHARE
    )
    return prose_factor * scale_between(fluency, SHUFFLED_FLUENCY, PROSE_FLUENCY)
