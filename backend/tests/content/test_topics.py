"""The structural rules of the library. The rules that need the keyword matcher run in Jest."""

import re
from collections import Counter
from graphlib import TopologicalSorter
from itertools import product

import pytest

from saygist.content.library import CONTENT_DIRECTORY, load_subjects, load_topics_by_id
from saygist.content.models import Category

SUBJECTS = load_subjects()
TOPICS = [topic for subject in SUBJECTS for topic in subject.topics]


def find_duplicates(texts):
    return [text for text, count in Counter(text.casefold() for text in texts).items() if count > 1]


def find_violations(is_valid):
    return [topic.id for topic in TOPICS if not is_valid(topic)]


def test_library_has_300_to_360_topics():
    assert 300 <= len(TOPICS) <= 360


def test_each_subject_has_7_or_8_topics():
    assert [subject.id for subject in SUBJECTS if len(subject.topics) not in (7, 8)] == []


def test_each_subject_file_is_named_after_its_id():
    file_names = {path.stem for path in CONTENT_DIRECTORY.glob("subjects/*.yaml")}

    assert file_names == {subject.id for subject in SUBJECTS}


def test_each_subject_has_search_phrases():
    assert [subject.id for subject in SUBJECTS if len(subject.search_phrases) < 4] == []


@pytest.mark.parametrize(("category", "difficulty"), list(product(Category, (1, 2, 3))))
def test_each_category_and_difficulty_has_at_least_8_topics(category, difficulty):
    assert sum((t.category, t.difficulty) == (category, difficulty) for t in TOPICS) >= 8


def test_topic_ids_are_t_and_three_digits():
    assert find_violations(lambda topic: re.fullmatch(r"t\d{3}", topic.id)) == []


@pytest.mark.parametrize("field", ["id", "title", "reference_summary"])
def test_no_two_topics_share_a_value(field):
    assert find_duplicates(getattr(topic, field) for topic in TOPICS) == []


@pytest.mark.parametrize(
    ("field", "min_count", "max_count"),
    [
        ("guide_questions", 3, 5),
        ("keywords", 6, 10),
        ("related_ids", 2, 4),
        ("search_phrases", 4, 30),
    ],
)
def test_each_topic_list_has_an_allowed_length(field, min_count, max_count):
    assert find_violations(lambda topic: min_count <= len(getattr(topic, field)) <= max_count) == []


def test_no_guiding_question_is_used_twice():
    assert find_duplicates(question for t in TOPICS for question in t.guide_questions) == []


def test_each_summary_has_100_to_150_words():
    assert find_violations(lambda topic: 100 <= len(topic.reference_summary.split()) <= 150) == []


def test_each_keyword_has_an_alias():
    assert find_violations(lambda topic: all(keyword.aliases for keyword in topic.keywords)) == []


def test_no_two_keywords_of_a_topic_share_a_term_or_alias():
    def has_distinct_keywords(topic):
        wordings = [{text.casefold() for text in (k.term, *k.aliases)} for k in topic.keywords]
        return not find_duplicates(text for texts in wordings for text in texts)

    assert find_violations(has_distinct_keywords) == []


@pytest.mark.parametrize("field", ["related_ids", "prerequisite_ids"])
def test_links_name_distinct_other_topics(field):
    def has_valid_links(topic):
        ids = getattr(topic, field)
        is_known = set(ids) <= load_topics_by_id().keys()
        return is_known and topic.id not in ids and not find_duplicates(ids)

    assert find_violations(has_valid_links) == []


def test_prerequisites_have_no_cycle():
    graph = {topic.id: topic.prerequisite_ids for topic in TOPICS}

    assert len(list(TopologicalSorter(graph).static_order())) == len(TOPICS)


def test_each_subject_lists_a_prerequisite_before_its_dependant():
    misplaced_ids = [
        topic.id
        for subject in SUBJECTS
        for index, topic in enumerate(subject.topics)
        if any(later.id in topic.prerequisite_ids for later in subject.topics[index:])
    ]

    assert misplaced_ids == []


def test_each_subject_opens_with_an_easy_topic():
    assert [subject.id for subject in SUBJECTS if subject.topics[0].difficulty != 1] == []


def test_each_rubric_has_4_to_6_key_points():
    assert find_violations(lambda topic: 4 <= len(topic.rubric.key_points) <= 6) == []


def test_each_rubric_has_2_to_4_misconceptions():
    assert find_violations(lambda topic: 2 <= len(topic.rubric.misconceptions) <= 4) == []


@pytest.mark.parametrize("field", ["key_points", "misconceptions"])
def test_each_rubric_entry_has_at_least_3_different_wordings(field):
    def has_enough_wordings(topic):
        return all(len(set(entry.wordings)) >= 3 for entry in getattr(topic.rubric, field))

    assert find_violations(has_enough_wordings) == []


def test_each_key_point_has_a_label_and_a_follow_up_question():
    def has_complete_key_points(topic):
        return all(p.label and p.follow_up_question.endswith("?") for p in topic.rubric.key_points)

    assert find_violations(has_complete_key_points) == []


def test_each_correction_is_one_sentence():
    def is_one_sentence(text):
        return re.search(r"[.!?][\"'’”]?$", text) and not re.search(r"[a-z]{3}[.!?] [A-Z]", text)

    def has_short_corrections(topic):
        return all(is_one_sentence(entry.correction) for entry in topic.rubric.misconceptions)

    assert find_violations(has_short_corrections) == []
