import pytest

from saygist.analysis.imports.contracts import Classification
from tests.analysis.imports.documents import GLOSSARY, VOCABULARY
from tests.analysis.imports.notes import analyze_text, format_lines, list_step_titles

TITLES = ["Scarcity", "Elasticity", "Monopoly", "Oligopoly", "Tariffs", "The crash of October 1929"]
ROWS = [(title,) for title in TITLES]
OPENING = "# Economics for beginners\nWe meet twice a week in the main lecture hall.\n"


@pytest.mark.parametrize("label", ["Wee k", "Lec.", "No.", "Meeting"])
def test_recognizes_the_first_column_of_a_schedule(label):
    rows = format_lines("{n}\tFeb. {n}\t{}", ROWS)

    assert list_step_titles(f"{OPENING}{label}\tDate\tTopic\n{rows}") == TITLES


@pytest.mark.parametrize(
    "template",
    [
        "Week {n} (1/6–1/10): {}",
        "## Week {n} (Jan 28 – Feb 1): {}",
        "## Week {n}: {} (3–7 March)",
        "Week {n}\tChapter {n}: {}\tQuiz {n}",
    ],
)
def test_leaves_dates_and_chapter_numbers_out_of_step_titles(template):
    assert list_step_titles(OPENING + format_lines(template, ROWS)) == TITLES


def test_reads_the_classes_beside_a_week_cell_that_spans_them():
    rows = format_lines("\tSept {n}\t{}", ROWS)

    assert list_step_titles(f"{OPENING}Week\tDay\tTopic\n1{rows}") == TITLES


def test_prefers_the_rows_of_a_schedule_to_the_parts_that_group_them():
    rows = [(f"{title} {part}",) for part in "ABC" for title in TITLES[:3]]
    parts = (
        f"## Part {n + 1}: Theme {n}\n" + format_lines("{n}\t{}", rows[3 * n : 3 * n + 3])
        for n in range(3)
    )

    assert len(list_step_titles(OPENING + "Week\tTopic\n" + "\n".join(parts))) == len(rows)


@pytest.mark.parametrize(
    "event", ["Introduction and course overview", "Catch-up and review", "Museum paper due"]
)
def test_leaves_out_a_class_without_a_subject(event):
    assert list_step_titles(OPENING + format_lines("Week {n}: {}", [*ROWS, (event,)])) == TITLES


def test_leaves_the_weekly_routine_out_of_a_step():
    text = OPENING + format_lines("## Week {n}: {}\n• Forum {n} opens on Monday", ROWS)

    assert "Monday" not in analyze_text(text).topics[0].reference_summary


def test_leaves_a_deadline_out_of_a_step():
    text = OPENING + format_lines("## Week {n}: {}", ROWS) + "\n• Problem set due Friday"

    assert "Friday" not in analyze_text(text).topics[-1].reference_summary


def test_ends_a_week_at_the_heading_of_the_next_part():
    weeks = format_lines("### Week {n}: {0}\n• The theory of {0}", ROWS)

    proposal = analyze_text(f"{OPENING}{weeks}\n## Laptops\nLaptops stay closed in lectures.")

    assert "Laptops" not in proposal.topics[-1].reference_summary


def test_does_not_take_a_word_that_starts_like_a_month_for_a_date():
    text = f"# Marketing 101\n{format_lines('## Week {n}: {}', ROWS)}"

    assert analyze_text(text).title == "Marketing 101"


def test_keeps_a_word_list_with_week_and_topic_columns_a_test():
    text = "Week\tTopic\tSpanish\tEnglish\n" + format_lines("{n}\tHome\t{}\t{}", VOCABULARY)

    assert analyze_text(text).classification is Classification.TEST


@pytest.mark.parametrize("day", ["Tu 1/{n}", "W Feb {n}", "L{n}"])
def test_reads_a_schedule_whose_days_are_abbreviated(day):
    rows = format_lines(day + "\t{}", ROWS)

    assert list_step_titles(f"{OPENING}Date\tTopic\n{rows}") == TITLES


def test_keeps_a_syllabus_whose_policies_resemble_entries_a_program():
    policies, rows = format_lines("{}: {}", GLOSSARY), format_lines("1/{n}\t{}", ROWS[:3])

    assert list_step_titles(f"{policies}\n## Class schedule\nDate\tTopic\n{rows}") == TITLES[:3]
