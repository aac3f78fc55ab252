"""Transcripts that hold a topic's words without explaining it."""

import random
import re

from saygist.analysis.scoring.passage import split_sentences
from saygist.content.library import load_subjects

TARGET_WORD_COUNT = 130
AUXILIARY = re.compile(r"\b(is|are|was|were|can|could|will|would|must|may|should)\b(?! not)")


def repeat_to_length(text):
    return " ".join([text] * -(-TARGET_WORD_COUNT // len(text.split())))


def list_keywords(topic):
    return " ".join(phrase for item in topic.keywords for phrase in (item.term, *item.aliases))


def shuffle_summary(topic):
    words = topic.reference_summary.split()
    random.Random(topic.id).shuffle(words)
    return " ".join(words)


def repeat_longest_sentence(topic):
    return repeat_to_length(max(split_sentences(topic.reference_summary), key=len))


def read_guide_questions(topic):
    return " ".join(topic.guide_questions)


def get_summary_of_other_subject(topic):
    other_subjects = [
        subject
        for subject in load_subjects()
        if topic.id not in {item.id for item in subject.topics}
    ]
    generator = random.Random(topic.id)
    return generator.choice(generator.choice(other_subjects).topics).reference_summary


def negate_each_sentence(topic):
    """Negates the auxiliary verbs of a sentence, or the whole sentence when it has none."""
    return " ".join(
        AUXILIARY.sub(r"\1 not", sentence)
        if AUXILIARY.search(sentence)
        else f"It is not the case that {sentence}"
        for sentence in split_sentences(topic.reference_summary)
    )
