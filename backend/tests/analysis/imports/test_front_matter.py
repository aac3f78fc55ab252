"""Titles, headings and remarks around a list do not become pairs."""

import pytest

from tests.analysis.imports.documents import GLOSSARY, VOCABULARY
from tests.analysis.imports.notes import analyze_text, extract_pairs, format_lines

STUDENT_HEADING = "Jordan Miles\nMrs Alvarez\nSpanish, Period 3\n12 March 2025\nEveryday words\n"


@pytest.mark.parametrize(
    "opening",
    [
        pytest.param("Year 9 Spanish\tMr Diaz\n# Everyday words", id="page header"),
        pytest.param("Topic: Nouns\tName: Sam", id="form fields"),
        pytest.param("Posted on Monday - 4 min read\nLearn all of these.", id="byline"),
        pytest.param("# Castellano\tour language", id="marked header"),
        pytest.param("Castellano\tInglês", id="capitalized header"),
    ],
)
def test_makes_no_pair_of_the_lines_above_a_table(opening):
    assert extract_pairs(opening + "\n" + format_lines("{}\t{}", VOCABULARY)) == VOCABULARY


def test_keeps_a_first_term_that_is_also_a_form_field():
    rows = [("Class", "A template from which a program creates objects."), *GLOSSARY]

    assert extract_pairs(format_lines("{}: {}", rows)) == rows


def test_a_students_heading_does_not_make_a_short_list_a_topic():
    rows = VOCABULARY[:6]

    assert extract_pairs(STUDENT_HEADING + format_lines("{n}. {} - {}", rows)) == rows


def test_takes_the_title_from_below_a_students_heading():
    proposal = analyze_text(STUDENT_HEADING + format_lines("{n}. {} - {}", VOCABULARY))

    assert proposal.title == "Everyday words"


@pytest.mark.parametrize(
    "opening",
    [
        pytest.param("Lección 9: La casa", id="title"),
        pytest.param("# Words\nLevel: A2\nBoard: AQA\n## Nouns", id="cover"),
        pytest.param("# Words\nLast updated: May 2024", id="revision date"),
    ],
)
def test_makes_no_pair_of_front_matter(opening):
    assert extract_pairs(f"{opening}\n{format_lines('{} - {}', VOCABULARY)}") == VOCABULARY


def test_makes_no_pair_of_short_cover_lines_in_the_layout_of_the_glossary():
    text = f"# Genetics\nLevel: A2\nBoard: AQA\n## Terms\n{format_lines('{}: {}', GLOSSARY)}"

    assert extract_pairs(text) == GLOSSARY


def test_keeps_a_short_first_section_in_a_layout_of_its_own():
    verbs, nouns = "comer - to eat\nvivir - to live", format_lines("{}\t{}", VOCABULARY)

    assert len(extract_pairs(f"## Verbs\n{verbs}\n## Nouns\n{nouns}")) == len(VOCABULARY) + 2


@pytest.mark.parametrize(
    "line",
    [
        "Reminder: bring a pencil",
        "Homework: pages 7 and 8",
        "© 2025 Gene Press: all rights reserved",
    ],
)
def test_makes_no_pair_of_class_logistics(line):
    assert extract_pairs(f"{format_lines('{}: {}', GLOSSARY)}\n{line}") == GLOSSARY


def test_makes_no_pair_of_a_tip_directly_below_a_table():
    text = format_lines("{}\t{}", VOCABULARY) + "\nConsejo: learn the article too"

    assert extract_pairs(text) == VOCABULARY
