"""Writes the text of notes and analyzes it."""

from saygist.analysis.imports.built_in_analyzer import BuiltInAnalyzer
from saygist.analysis.imports.contracts import Classification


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
