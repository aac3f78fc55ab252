import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.books import BookSource
from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import Classification
from saygist.analysis.imports.notes.statement_questions import convert_to_question
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.content.library import load_topics_by_id
from saygist.content.models import Category
from tests.analysis.imports.documents import GLOSSARY, PROSE
from tests.analysis.imports.notes import analyze_text, format_lines, list_step_titles

NOTES = f"# Photosynthesis\n{PROSE}"
SYLLABUS = """# Principles of Microeconomics
Office hours: Monday
## Required books
Hobsbawm, Eric. The Age of Capital. London: Abacus, 1975.
Smith, J. (2001). Bread prices. Journal of History, 12(3), 44-60.
## Schedule
Week 1 (Jan 8): Supply and demand
Markets, equilibrium prices, shortages and surpluses.
Week 2: Midterm exam
Week 3 - Elasticity
Week 4: Monopoly
Barriers to entry and price discrimination.
## Grading
Essays: 40%
"""
FRAGMENTS = [
    *("# ", "## ", "\n", "\n", "\t", ": ", " - ", "? ", ". ", "1. ", "• ", "(", ")", " ", "Q: "),
    *("Answer: ", "Answers\n", "Week 2", "a) ", "水", "дом", "²", "plant cell", "Energy", "1789"),
]


def write_sections(headings):
    return "# Handbook\n" + "\n".join(
        f"## {title}\n{PROSE}\n{PROSE}\n{PROSE}" for title in headings
    )


def test_builds_a_topic_from_prose():
    proposal = analyze_text(NOTES)

    assert (proposal.classification, proposal.title) == (Classification.TOPIC, "Photosynthesis")
    assert proposal.topics[0].category is Category.SCIENCE


def test_takes_the_central_terms_as_keywords():
    [topic] = analyze_text(NOTES).topics

    assert {"chlorophyll", "glucose", "carbon dioxide"} <= {k.term for k in topic.keywords}


def test_limits_the_summary_to_a_minute_of_speech():
    text = "\n".join(PROSE.replace("the", f"the kind{letter}") for letter in "abcde")

    assert 100 <= len(analyze_text(text).topics[0].reference_summary.split()) <= 150


def test_guiding_questions_contain_no_keyword():
    text = "# Genetics\n" + "\n".join(f"{term}: {definition}" for term, definition in GLOSSARY)

    [topic] = analyze_text(text, Classification.TOPIC).topics

    question_stems = get_stems(" ".join(topic.guide_questions))
    assert 3 <= len(topic.guide_questions) <= 5
    assert [k for k in topic.keywords if contains_stems(question_stems, get_stems(k.term))] == []


def test_keeps_notes_with_a_few_definitions_a_topic():
    text = f"{NOTES}\n" + "\n".join(f"{term}: {definition}" for term, definition in GLOSSARY[:4])

    assert analyze_text(text).classification is Classification.TOPIC


def test_turns_chapters_into_steps_in_their_order():
    proposal = analyze_text(write_sections(["1. Light", "2. Water", "3. Sugar", "4. Air", "Index"]))

    assert proposal.classification is Classification.PROGRAM
    assert [topic.title for topic in proposal.topics] == ["Light", "Water", "Sugar", "Air"]


def test_keeps_a_paper_one_topic():
    text = write_sections(["Abstract", "Introduction", "Methods", "Results", "Discussion"])

    assert analyze_text(text).classification is Classification.TOPIC


def test_turns_the_teaching_weeks_of_a_syllabus_into_steps():
    titles = [topic.title for topic in analyze_text(SYLLABUS).topics]

    assert titles == ["Supply and demand", "Elasticity", "Monopoly"]


def test_reads_steps_from_a_schedule_table():
    text = (
        "Week\tDate\tTopic\tReading\n1\tSep 2\tSupply and demand\tCh. 1\n"
        "2\tSep 9\tElasticity\tCh. 2\n3\tSep 16\tMonopoly\tCh. 5\n4\tSep 23\tFinal exam"
    )

    titles = [topic.title for topic in analyze_text(text).topics]

    assert titles == ["Supply and demand", "Elasticity", "Monopoly"]


def test_keeps_a_step_whose_title_is_a_general_word():
    text = (
        "# Introduction to psychology\nThe class meets on Tuesdays and Thursdays.\n"
        "Week\tTopic\n1\tSensation\n2\tMotivation\n3\tPersonality"
    )

    titles = [topic.title for topic in analyze_text(text).topics]

    assert titles == ["Sensation", "Motivation", "Personality"]


def test_lists_the_books_but_not_the_articles_of_a_reading_list():
    books = [book for book in analyze_text(SYLLABUS).books if book.source is BookSource.NOTES]

    assert [(book.title, book.author) for book in books] == [
        ("The Age of Capital", "Hobsbawm, Eric")
    ]


def test_labels_the_books_of_an_unknown_subject_as_general():
    text = "\n".join(f"Lesson {n}: Zorbling\nEvery zorble has a blick." for n in range(3))
    text += "\nLesson 4: Blicks\nA blick holds frabs.\nLesson 5: Frabs\nFrabs hold snerps."

    assert {book.source for book in analyze_text(text).books} == {BookSource.GENERAL}


def test_splits_prose_when_a_program_is_requested():
    assert len(analyze_text(NOTES, Classification.PROGRAM).topics) >= 2


def test_explains_why_prose_cannot_become_a_test():
    with pytest.raises(AnalysisError, match="no questions with answers"):
        analyze_text(NOTES, Classification.TEST)


def test_rejects_edited_text_under_100_characters():
    with pytest.raises(AnalysisError, match="fewer than 100 characters"):
        analyze_text(PROSE[:99])


@settings(derandomize=True, max_examples=150, deadline=None)
@given(
    fragments=st.lists(st.sampled_from(FRAGMENTS), min_size=50, max_size=120),
    classification=st.sampled_from([None, *Classification]),
)
def test_any_text_gives_a_complete_proposal_or_a_named_failure(fragments, classification):
    try:
        proposal = analyze_text("".join(fragments), classification)
    except AnalysisError as error:
        assert error.code in ("too_little_text", "no_pairs", "no_topic", "no_steps")
    else:
        assert proposal.title and (proposal.items or proposal.topics)
        assert all(item.q and item.a for item in proposal.items)
        assert all(t.title and t.keywords and t.reference_summary for t in proposal.topics)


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
    ("statement", "question"),
    [
        ("The rate depends on temperature.", "What does the rate depend on?"),
        ("Magnetic stripes show seafloor spreading.", "What do magnetic stripes show?"),
        ("Newton proposed three laws.", "What did Newton propose?"),
        ("The Black Death was a pandemic.", "What was the Black Death?"),
        ("It causes fever.", None),
        ("Birth control spread in the 1960s.", None),
        ("The plague was caused by fleas.", None),
    ],
)
def test_turns_a_statement_into_a_question(statement, question):
    assert convert_to_question(statement, notes=statement) == question


def test_gives_no_note_to_a_book_from_the_reading_list():
    book = analyze_text(SYLLABUS).books[0]

    assert (book.source, book.note) == (BookSource.NOTES, "")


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


def test_leaves_the_publisher_out_of_a_book_title():
    citation = "Textbook: Eric Hobsbawm, The Age of Empire, Abacus, 1987."

    assert analyze_text(f"{citation}\n{SYLLABUS}").books[0].title == "The Age of Empire"


def test_reads_the_lecture_column_of_a_dated_schedule_as_steps():
    titles = ["Plate tectonics", "Minerals", "Volcanoes", "Earthquakes", "Glaciers"]
    rows = [f"Mon Jan {day}\t{title}\tProblem set" for day, title in enumerate(titles, 6)]
    text = "\n".join(["# Earth Science 110", "Date\tLecture\tDue", *rows])

    proposal = analyze_text(text)

    assert [topic.title for topic in proposal.topics] == titles


def test_reads_the_numbered_chapters_of_a_short_book_as_steps():
    titles = ["Plate tectonics", "Minerals", "Volcanoes", "Earthquakes"]
    paragraph = "Heat from the mantle slowly changes the rocks of the crust. " * 5
    chapters = [f"## {n}. {title}\n{paragraph}\n{paragraph}" for n, title in enumerate(titles, 1)]

    proposal = analyze_text("\n".join(["# The Earth", *chapters]))

    assert [topic.title for topic in proposal.topics] == titles


STEP_TITLES = ["Plate tectonics", "Minerals", "Volcanoes", "Past climates", "Glaciers"]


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


def write_schedule(course_title, step_titles):
    weeks = format_lines("{n}\t{}", [(title,) for title in step_titles])
    return f"# {course_title}\nThe class meets on Tuesdays and Thursdays.\nWeek\tTopic\n{weeks}"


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


def test_keeps_short_prose_with_colon_lines_a_topic():
    text = (
        "biology class - leaves\n"
        "Leaves are where a plant makes food, and in biology are the usual example of an organ.\n"
        "Stomata: pores that let gases in and out\n"
        "Chlorophyll: the green pigment of a leaf\n"
        "Evidence comes from pale leaves, which lack chlorophyll and make no starch in the light.\n"
        "Problem - the same pores also lose water"
    )

    assert analyze_text(text).classification is Classification.TOPIC
