import pytest

from saygist.analysis.imports.contracts import Classification
from tests.analysis.imports.documents import GLOSSARY, VOCABULARY
from tests.analysis.imports.notes import (
    STEP_TITLES,
    SYLLABUS,
    analyze_text,
    format_lines,
    list_step_titles,
    write_schedule,
)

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


def test_turns_the_teaching_weeks_of_a_syllabus_into_steps():
    titles = list_step_titles(SYLLABUS)

    assert titles == ["Supply and demand", "Elasticity", "Monopoly"]


def test_reads_steps_from_a_schedule_table():
    text = (
        "Week\tDate\tTopic\tReading\n1\tSep 2\tSupply and demand\tCh. 1\n"
        "2\tSep 9\tElasticity\tCh. 2\n3\tSep 16\tMonopoly\tCh. 5\n4\tSep 23\tFinal exam"
    )

    titles = list_step_titles(text)

    assert titles == ["Supply and demand", "Elasticity", "Monopoly"]


def test_keeps_a_step_whose_title_is_a_general_word():
    text = (
        "# Introduction to psychology\nThe class meets on Tuesdays and Thursdays.\n"
        "Week\tTopic\n1\tSensation\n2\tMotivation\n3\tPersonality"
    )

    titles = list_step_titles(text)

    assert titles == ["Sensation", "Motivation", "Personality"]


@pytest.mark.parametrize(
    ("opening", "headings"),
    [
        ("# Biology\n## Course outline", ["### 1.", "### 2.", "### 3.", "### 4."]),
        ("# Biology", ["## Jan 12:", "## Jan 19:", "## Jan 26:", "## Feb 2:"]),
        ("# Biology final review", ["I.", "II.", "III.", "IV."]),
    ],
)
def test_turns_a_course_outline_into_steps(opening, headings):
    titles = ["Cells", "Genes", "Plants", "Animals"]
    sections = [
        f"{heading} {title}\n• Structure and metabolism\n• Growth and reproduction"
        for heading, title in zip(headings, titles, strict=True)
    ]

    proposal = analyze_text("\n".join([opening, *sections]))

    assert [topic.title for topic in proposal.topics] == titles


@pytest.mark.parametrize(
    "schedule",
    [
        "## Topics covered\n1. Demand\n2. Elasticity\n3. Monopoly",
        "## UNIT – I Demand (8 hours)\n## UNIT – II Elasticity (6 hours)\n## UNIT-III Monopoly",
    ],
)
def test_reads_the_steps_of_a_syllabus_without_weeks(schedule):
    rules = "## Course description\nHow markets set prices.\n## Grading\nTwo essays.\n## Attendance"

    proposal = analyze_text(f"# Economics 101\n{rules}\nCome to every class.\n{schedule}")

    assert [topic.title for topic in proposal.topics] == ["Demand", "Elasticity", "Monopoly"]


def test_reads_the_lecture_column_of_a_dated_schedule_as_steps():
    titles = ["Plate tectonics", "Minerals", "Volcanoes", "Earthquakes", "Glaciers"]
    rows = [f"Mon Jan {day}\t{title}\tProblem set" for day, title in enumerate(titles, 6)]
    text = "\n".join(["# Earth Science 110", "Date\tLecture\tDue", *rows])

    proposal = analyze_text(text)

    assert [topic.title for topic in proposal.topics] == titles


@pytest.mark.parametrize(
    ("opening", "template"),
    [
        ("# Geology revision timetable\nWhen\tWhat to revise", "Mon {n} May\t{}"),
        ("# Geology revision timetable", "Saturday\t{}"),
        ("# GEOL 110\nFrom\tPages\tCovered", "2/{n}\t1{n}-20\t{}"),
        ("# GEOL 110", "September {n} {}\nReading: the handout"),
        ("# Geology\nWk\tLecture\tLab", "{n}\t{} • Read chapter {n}\tRock samples"),
        ("# Geology\nTerm\tUnit title", "Autumn {n}\t{}"),
        ("# Geology", "## Month {n} — {}\nWatch the videos."),
        ("# Geology", "## Section {n}: {}\nWatch the videos."),
        ("# Geology course outline\nWe cover these in order, two weeks each.", "{n}. {}"),
    ],
)
def test_reads_the_steps_of_a_schedule(opening, template):
    rows = [(title,) for title in STEP_TITLES]

    assert list_step_titles(f"{opening}\n{format_lines(template, rows)}") == STEP_TITLES


@pytest.mark.parametrize(
    "event",
    ["MIDTERM EXAM (in class)", "Review for final", "Final Exam, 8 am", "Rest day", "No class"],
)
def test_leaves_out_a_week_without_teaching(event):
    assert list_step_titles(write_schedule("Geology", [*STEP_TITLES, event])) == STEP_TITLES


def test_keeps_dates_with_years_a_test():
    rows = [(f"July {day}, 1789", term) for day, (term, _) in enumerate(GLOSSARY, start=1)]

    proposal = analyze_text("# HIST 101\n" + format_lines("{}\t{}", rows))

    assert proposal.classification is Classification.TEST
