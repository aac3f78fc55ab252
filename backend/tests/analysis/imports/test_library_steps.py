from saygist.content.library import load_topics_by_id
from tests.analysis.imports.documents import PROSE
from tests.analysis.imports.notes import STEP_TITLES, analyze_text, format_lines, write_schedule


def test_fills_a_step_that_is_only_named_from_the_library():
    [topic] = [t for t in load_topics_by_id().values() if t.title == "How volcanoes work"]

    step = analyze_text(write_schedule("Geology", STEP_TITLES)).topics[2]

    assert (step.title, step.guide_questions) == ("Volcanoes", topic.guide_questions)
    assert step.reference_summary == topic.reference_summary


def test_says_how_many_steps_come_from_the_library():
    assert "fills in 2 " in analyze_text(write_schedule("Geology", STEP_TITLES)).reason


def test_does_not_fill_a_step_from_another_category():
    step = analyze_text(write_schedule("Geology", STEP_TITLES)).topics[1]

    assert "vitamin" not in step.reference_summary.lower()


def test_does_not_fill_a_step_with_a_narrower_topic():
    titles = ["The Renaissance", "The Reformation", "Empire"]

    assert (
        "Mongol" not in analyze_text(write_schedule("History", titles)).topics[2].reference_summary
    )


def test_prefers_the_text_of_the_notes_to_the_library():
    text = "# Biology\n" + format_lines(
        "Week {n}: Photosynthesis{}\n" + PROSE, [("",), (" 2",), (" 3",)]
    )

    assert analyze_text(text).topics[0].reference_summary == PROSE
