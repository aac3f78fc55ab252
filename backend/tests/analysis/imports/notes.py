"""Writes the text of notes and analyzes it."""

from saygist.analysis.imports.built_in_analyzer import BuiltInAnalyzer
from saygist.analysis.imports.contracts import Classification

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
STEP_TITLES = ["Plate tectonics", "Minerals", "Volcanoes", "Past climates", "Glaciers"]


def format_lines(template, rows):
    return "\n".join(template.format(*row, n=n) for n, row in enumerate(rows, start=1))


def analyze_text(text, classification=None):
    return BuiltInAnalyzer().analyze_notes(text, classification)


def extract_pairs(text):
    proposal = analyze_text(text)
    assert proposal.classification is Classification.TEST
    return [(item.q, item.a) for item in proposal.items]


def list_step_titles(text):
    proposal = analyze_text(text)
    assert proposal.classification is Classification.PROGRAM
    return [topic.title for topic in proposal.topics]


def write_schedule(course_title, step_titles):
    weeks = format_lines("{n}\t{}", [(title,) for title in step_titles])
    return f"# {course_title}\nThe class meets on Tuesdays and Thursdays.\nWeek\tTopic\n{weeks}"
