"""Builds a topic from notes: an extractive summary, its keywords and guiding questions."""

import math
import re
from statistics import fmean

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.guide_questions import find_own_questions, write_guide_questions
from saygist.analysis.imports.notes.key_phrases import KeyPhrase, rank_key_phrases
from saygist.analysis.imports.notes.sentences import Sentence, extract_sentences
from saygist.analysis.imports.notes.titles import clean_heading, is_administrative
from saygist.analysis.imports.patterns import count_words
from saygist.analysis.text.phrases import Stems, contains_stems, get_stems, join_stems
from saygist.content.models import Category, Keyword, TopicContent

SAMPLE_LENGTH = 60_000
_SUMMARY_WORD_COUNT = 140
_MAX_KEYWORD_COUNT = 8
_CENTRAL_PHRASE_COUNT = 40
_DEPENDENT_OPENING = re.compile(
    r"(?:It|They|This|These|That|There|He|She|But|And|Even|Meanwhile|However|Also|Then|So|We)\b"
)
_NOTATION = re.compile(r"[^\w\s,.:;'’“”\"%)-]|\b[b-zα-ω]\b(?<!['’].)")


def build_topic(
    title: str | None, blocks: list[Block], sample_length: int = SAMPLE_LENGTH
) -> TopicContent | None:
    """Returns None when `blocks` have no keyword. The caller sets the category.

    Only about `sample_length` characters are read. A missing title is composed from them.
    """
    blocks = _sample_blocks(_remove_administrative_sections(blocks), sample_length)
    sentences = extract_sentences(blocks)
    phrases = rank_key_phrases(sentences)[: _CENTRAL_PHRASE_COUNT * 3]
    if not phrases:
        return None
    title = title or _compose_title(sentences, phrases)
    summary = _write_summary(sentences, phrases[:_CENTRAL_PHRASE_COUNT], get_stems(title))
    keywords = _choose_keywords(phrases, summary, [title, *find_own_questions(sentences)])
    # A step that a syllabus only names has no keywords outside its title.
    keywords = keywords or _choose_keywords(phrases, summary, [])
    if not keywords:
        return None
    return TopicContent(
        title=title,
        category=Category.OTHER,
        difficulty=_estimate_difficulty(blocks),
        guide_questions=write_guide_questions(title, sentences, summary, keywords),
        keywords=keywords,
        reference_summary=summary,
    )


def build_named_topic(title: str) -> TopicContent:
    """Builds a step from a `title` of general words, such as "Motivation", and nothing else."""
    keywords = [Keyword(term=title, weight=1)]
    return TopicContent(
        title=title,
        category=Category.OTHER,
        difficulty=1,
        guide_questions=write_guide_questions(title, [], title, keywords),
        keywords=keywords,
        reference_summary=title,
    )


def _compose_title(sentences: list[Sentence], phrases: list[KeyPhrase]) -> str:
    names = [clean_heading(sentence.text) for sentence in sentences if sentence.is_heading]
    if not 1 <= len(names) <= 3:
        return clean_heading(phrases[0].text)
    return clean_heading(" and ".join(filter(None, [", ".join(names[:-1]), names[-1]])))


def _remove_administrative_sections(blocks: list[Block]) -> list[Block]:
    """Also removes the front matter: the short lines, such as authors, before the first heading."""
    first_heading = next((index for index, block in enumerate(blocks[:30]) if block.level), 0)
    front_matter = [block for block in blocks[:first_heading] if not block.is_row]
    kept = []
    is_skipped = len(blocks) > 20 and all(count_words(block.text) <= 7 for block in front_matter)
    is_skipped = is_skipped and first_heading > 0
    for block in blocks:
        is_skipped = is_administrative(block.text) if block.level else is_skipped
        if not is_skipped:
            kept.append(block)
    return kept if any(not block.level for block in kept) else blocks


def _sample_blocks(blocks: list[Block], sample_length: int) -> list[Block]:
    """Keeps the opening, the headings and an even sample of the rest."""
    stride = max(math.ceil(sum(len(block.text) for block in blocks) / sample_length), 1)
    return [block for i, block in enumerate(blocks) if i < 3 or block.level or i % stride == 0]


def _write_summary(sentences: list[Sentence], phrases: list[KeyPhrase], title_stems: Stems) -> str:
    """Greedily picks the sentences that add the most key phrases per word, in their own order."""
    candidates = _choose_candidates(sentences)
    weights = {join_stems(phrase.stems): phrase.score for phrase in phrases}
    weights.setdefault(join_stems(title_stems), phrases[0].score)
    texts = [join_stems(get_stems(sentence.text)) for sentence in candidates]
    contents = [[phrase for phrase in weights if phrase in text] for text in texts]
    lengths = [count_words(sentence.text) for sentence in candidates]
    fluencies = [0.8 ** len(_NOTATION.findall(sentence.text)) for sentence in candidates]
    chosen: list[int] = []

    def measure_gain(index: int) -> float:
        sentence = candidates[index]
        gain = (0.1 + sum(weights[phrase] for phrase in contents[index])) / (
            lengths[index] + 6
        ) ** 0.7
        gain *= sentence.emphasis * (1 + 1.5 / (1 + index)) * fluencies[index]
        is_dangling = _DEPENDENT_OPENING.match(sentence.text) and index - 1 not in chosen
        return float(gain * (0.4 if is_dangling else 1))

    remaining = set(range(len(candidates)))
    budget = _SUMMARY_WORD_COUNT
    while fitting := sorted(index for index in remaining if lengths[index] <= budget):
        best = max(fitting, key=measure_gain)
        chosen.append(best)
        remaining.remove(best)
        budget -= lengths[best]
        for phrase in contents[best]:
            weights[phrase] *= 0.3
    return " ".join(candidates[index].text for index in sorted(chosen))


def _choose_candidates(sentences: list[Sentence]) -> list[Sentence]:
    """Prefers whole sentences, and falls back to the headings and fragments of sparse notes."""
    complete = [sentence for sentence in sentences if sentence.is_complete]
    prose = [s for s in complete if not s.is_heading and 6 <= count_words(s.text) <= 50]
    heading_count = sum(sentence.is_heading for sentence in sentences)
    if sum(count_words(s.text) for s in prose) >= 70 and len(prose) >= heading_count:
        return prose
    statements = [s for s in complete if count_words(s.text) >= 3]
    if sum(count_words(s.text) for s in statements) >= 40:
        return statements
    return complete or sentences


def _choose_keywords(phrases: list[KeyPhrase], summary: str, shown: list[str]) -> list[Keyword]:
    """Keywords occur in the model answer, and in none of the texts `shown` before Result."""
    summary_stems = get_stems(summary)
    shown_stems = [get_stems(text) for text in shown]
    chosen: list[KeyPhrase] = []
    for phrase in phrases:
        if not contains_stems(summary_stems, phrase.stems):
            continue
        is_shown = any(contains_stems(stems, phrase.stems) for stems in shown_stems)
        if not (is_shown or any(_share_stems(phrase.stems, other.stems) for other in chosen)):
            chosen.append(phrase)
        if len(chosen) == _MAX_KEYWORD_COUNT:
            break
    return [
        Keyword(term=phrase.text, weight=3 - 3 * rank // len(chosen))
        for rank, phrase in enumerate(chosen)
    ]


def _share_stems(first: Stems, second: Stems) -> bool:
    shared_count = len(set(first) & set(second))
    return shared_count >= min(len(first), len(second), 2)


def _estimate_difficulty(blocks: list[Block]) -> int:
    """Long words and mathematical notation make notes harder."""
    words = " ".join(block.text for block in blocks).split()
    long_share = fmean(len(word) >= 10 and word[:10].isalpha() for word in words)
    notation_share = fmean(not set(word).isdisjoint("=∑∫√≤≥∈→^αβθλσμ") for word in words)
    score = long_share + 2 * notation_share
    return 1 if score < 0.06 else 2 if score < 0.16 else 3
