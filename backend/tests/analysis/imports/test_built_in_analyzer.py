import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import Classification
from saygist.analysis.imports.notes.statement_questions import convert_to_question
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.content.models import Category
from tests.analysis.imports.documents import GLOSSARY, PROSE
from tests.analysis.imports.notes import analyze_text

NOTES = f"# Photosynthesis\n{PROSE}"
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


def test_reads_the_numbered_chapters_of_a_short_book_as_steps():
    titles = ["Plate tectonics", "Minerals", "Volcanoes", "Earthquakes"]
    paragraph = "Heat from the mantle slowly changes the rocks of the crust. " * 5
    chapters = [f"## {n}. {title}\n{paragraph}\n{paragraph}" for n, title in enumerate(titles, 1)]

    proposal = analyze_text("\n".join(["# The Earth", *chapters]))

    assert [topic.title for topic in proposal.topics] == titles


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
