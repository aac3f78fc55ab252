import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.books import BookSource
from saygist.analysis.goals.built_in_planner import BuiltInPlanner
from saygist.analysis.goals.contracts import GoalNotCoveredError
from saygist.content.goal_vocabulary import load_goal_vocabulary
from saygist.content.library import load_subjects, load_topics_by_id


@pytest.fixture(scope="module")
def planner():
    return BuiltInPlanner()


def list_step_titles(plan):
    return [step.title for step in plan.steps]


def list_step_ids(plan):
    return [step.topic_id for step in plan.steps]


def capture_refusal(planner, goal_text):
    with pytest.raises(GoalNotCoveredError) as error:
        planner.plan_goal(goal_text)
    return error.value


def test_a_narrow_goal_starts_with_its_prerequisites(planner):
    titles = list_step_titles(planner.plan_goal("how vaccines work"))

    assert titles[:3] == ["Bacteria and viruses", "The immune system", "How vaccines work"]


def test_a_basic_goal_continues_with_the_topics_that_build_on_it(planner):
    first_id, second_id, *_ = list_step_ids(planner.plan_goal("what is an atom"))

    assert first_id == "t120"
    assert first_id in load_topics_by_id()[second_id].prerequisite_ids


def test_each_subject_title_gives_the_whole_subject(planner):
    for subject in load_subjects():
        assert list_step_ids(planner.plan_goal(subject.title)) == [t.id for t in subject.topics]


def test_each_topic_title_gives_a_path_through_that_topic(planner):
    for topic in load_topics_by_id().values():
        assert topic.id in list_step_ids(planner.plan_goal(topic.title))


def test_each_authored_path_is_reachable(planner):
    for path in load_goal_vocabulary().paths:
        assert list_step_ids(planner.plan_goal(path.cues[0])) == path.topic_ids


@pytest.mark.parametrize(
    ("goal_text", "expected_title"),
    [
        ("why is everything getting so expensive", "Why prices rise"),
        ("why do we have seasons", "Why we have seasons"),
        ("I keep putting things off", "Why we procrastinate"),
        ("What caused World War One?", "Why the First World War began"),
        ("do we have free will", "Free will"),
        ("I want to understand the French Revolution", "The French Revolution"),
        ("economics for beginners", "Economics"),
        ("how do scammers steal passwords", "Phishing and malware"),
    ],
)
def test_understands_everyday_wording(planner, goal_text, expected_title):
    assert planner.plan_goal(goal_text).title == expected_title


@pytest.mark.parametrize(
    ("goal_text", "correct_text"),
    [
        ("hwo do vacines wrok", "how do vaccines work"),
        ("photosynthisis", "photosynthesis"),
        ("blackholes", "black holes"),
        ("quantom mecanics", "quantum mechanics"),
        ("  COLOR   THEORY!!! ", "colour theory"),
        ("ＥＬ ＮＩÑＯ", "el nino"),
    ],
)
def test_typos_and_spelling_do_not_change_the_plan(planner, goal_text, correct_text):
    assert planner.plan_goal(goal_text) == planner.plan_goal(correct_text)


@pytest.mark.parametrize(
    ("goal_text", "expected_title"),
    [
        ("I'm a chemist and I want to learn about investing", "Investing"),
        ("how do planes stay up, I'm a nervous flyer", "How planes fly"),
        ("I have asthma and want to understand it", "How we breathe"),
    ],
)
def test_plans_the_request_and_not_its_background(planner, goal_text, expected_title):
    assert planner.plan_goal(goal_text).title == expected_title


def test_a_list_of_topics_gives_a_path_through_each(planner):
    titles = list_step_titles(planner.plan_goal("black holes and the French Revolution"))

    assert {"Black holes", "The French Revolution"} <= set(titles)


def test_books_fit_the_topic_before_its_subject(planner):
    books = planner.plan_goal("Shakespeare").books

    assert (books[0].title, books[0].source) == ("This Is Shakespeare", BookSource.CATALOGUE)


@pytest.mark.parametrize(
    "goal_text",
    [
        "how to train my dog",
        "trading cards",
        "memory foam mattresses",
        "stress in steel beams",
        "the Spanish civil war",
        "history of pizza",
        "capital punishment",
        "church organs",
        "I'm a physics teacher and want to learn beekeeping",
        "the Magna Carta",
    ],
)
def test_one_shared_word_gives_no_path(planner, goal_text):
    assert capture_refusal(planner, goal_text).code == "goal_not_covered"


@pytest.mark.parametrize(
    "goal_text",
    ["asdf qwer zxcv", "teach me anything", "?????", "😀😀😀😀😀", "量子力学を学びたい"],
)
def test_nonsense_gives_no_path_and_no_subjects(planner, goal_text):
    assert capture_refusal(planner, goal_text).nearest_subjects == []


@pytest.mark.parametrize(
    ("goal_text", "expected_subjects"),
    [("learn guitar", ["Music theory"]), ("learn Spanish", [])],
)
def test_an_uncovered_goal_offers_only_near_subjects(planner, goal_text, expected_subjects):
    assert capture_refusal(planner, goal_text).nearest_subjects == expected_subjects


CUES = [cue for cues in load_goal_vocabulary().cues.values() for cue in cues]


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(st.sampled_from(CUES), min_size=1, max_size=4).map(" and ".join) | st.text())
def test_any_goal_gives_a_valid_plan_or_a_refusal(planner, goal_text):
    try:
        plan = planner.plan_goal(goal_text)
    except GoalNotCoveredError as error:
        assert set(error.nearest_subjects) <= {subject.title for subject in load_subjects()}
        return

    step_ids = list_step_ids(plan)
    assert 4 <= len(set(step_ids)) == len(step_ids) <= 12
    assert plan.title
    assert plan.books
    for index, topic_id in enumerate(step_ids):
        assert set(load_topics_by_id()[topic_id].prerequisite_ids).isdisjoint(step_ids[index:])
