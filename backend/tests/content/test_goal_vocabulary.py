from saygist.analysis.goals.terms import TermExtractor
from saygist.content.goal_vocabulary import load_goal_vocabulary
from saygist.content.library import load_book_subjects, load_subjects, load_topics_by_id

VOCABULARY = load_goal_vocabulary()
TOPICS_BY_ID = load_topics_by_id()
SUBJECT_IDS = {subject.id for subject in load_subjects()}
BOOK_SUBJECT_IDS = {subject.id for subject in load_book_subjects()}


def test_cues_belong_to_a_topic_or_a_subject():
    assert VOCABULARY.cues.keys() - TOPICS_BY_ID.keys() - SUBJECT_IDS == set()


def test_each_topic_has_a_cue():
    assert TOPICS_BY_ID.keys() - VOCABULARY.cues.keys() == set()


def test_no_phrase_shrinks_to_one_of_its_words():
    """A cue such as "break even" would otherwise match every goal that says "break"."""
    extractor = TermExtractor(VOCABULARY.wording)
    phrases = [
        *(cue for cues in VOCABULARY.cues.values() for cue in cues),
        *(cue for path in VOCABULARY.paths for cue in path.cues),
        *(phrase for area in VOCABULARY.uncovered for phrase in area.phrases),
    ]

    def is_shrunk(phrase):
        terms, words = extractor.extract_terms(phrase), phrase.split()
        return not terms or (len(words) > 1 and terms in map(extractor.extract_terms, words))

    assert [phrase for phrase in phrases if is_shrunk(phrase)] == []


def test_each_path_has_4_to_12_distinct_library_topics():
    def is_valid(topic_ids):
        return 4 <= len(topic_ids) == len(TOPICS_BY_ID.keys() & topic_ids) <= 12

    assert [path.title for path in VOCABULARY.paths if not is_valid(path.topic_ids)] == []


def test_each_path_lists_a_prerequisite_before_its_dependant():
    misplaced_steps = [
        (path.title, topic_id)
        for path in VOCABULARY.paths
        for index, topic_id in enumerate(path.topic_ids)
        if set(TOPICS_BY_ID[topic_id].prerequisite_ids) & set(path.topic_ids[index:])
    ]

    assert misplaced_steps == []


def test_closer_books_link_a_topic_to_a_book_subject():
    assert VOCABULARY.books.keys() <= TOPICS_BY_ID.keys()
    assert set(VOCABULARY.books.values()) <= BOOK_SUBJECT_IDS


def test_paths_name_existing_book_subjects():
    assert {key for path in VOCABULARY.paths for key in path.book_subject_ids} <= BOOK_SUBJECT_IDS


def test_uncovered_areas_name_existing_subjects():
    assert {key for area in VOCABULARY.uncovered for key in area.nearest_subject_ids} <= SUBJECT_IDS
