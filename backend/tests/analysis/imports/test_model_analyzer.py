import pytest

from saygist.analysis.books import BookSource
from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import Classification
from saygist.analysis.imports.model_analyzer import MAX_PROMPT_CHARACTER_COUNT, ModelAnalyzer
from tests.analysis.imports.documents import PROSE
from tests.analysis.model_server import malformed_reply, run_model_server, valid_reply

TOPIC = {
    "title": "Photosynthesis",
    "category": "science",
    "difficulty": 1,
    "guideQuestions": ["What goes in?", "What comes out?", "What does a leaf do?"],
    "keywords": [{"term": term, "weight": 2} for term in ("glucose", "oxygen", "leaves")],
    "referenceSummary": PROSE,
}


def create_reply(classification="topic", **fields):
    defaults = {"reason": "It fits.", "title": "Plants", "items": [], "topics": [], "books": []}
    return valid_reply({"classification": classification, **defaults, **fields})


def analyze_text(*replies, text=PROSE, classification=None):
    with run_model_server(*replies) as server:
        analyzer = ModelAnalyzer(server.create_language_model())
        return analyzer.analyze_notes(text, classification), server


def test_drops_a_keyword_that_occurs_in_a_question():
    proposal, _ = analyze_text(create_reply(topics=[TOPIC]))

    assert [keyword.term for keyword in proposal.topics[0].keywords] == ["glucose", "oxygen"]


def test_sends_the_notes_as_data_only():
    _, server = analyze_text(create_reply(topics=[TOPIC]))

    assert server.get_request_data()["notes"] == PROSE
    assert PROSE not in server.requests[0]["messages"][0]["content"]


def test_retries_a_reply_of_another_type_than_requested():
    test_reply = create_reply("test", items=[{"q": "pigment", "a": "chlorophyll"}])

    proposal, _ = analyze_text(
        create_reply(topics=[TOPIC]), test_reply, classification=Classification.TEST
    )

    assert [(item.q, item.a) for item in proposal.items] == [("pigment", "chlorophyll")]


@pytest.mark.parametrize("reply", [malformed_reply(), create_reply("test"), create_reply()])
def test_fails_after_two_invalid_replies(reply):
    with pytest.raises(AnalysisError) as failure:
        analyze_text(reply, reply, create_reply(topics=[TOPIC]))

    assert failure.value.code == "model_output_invalid"


def test_labels_a_book_outside_the_catalogue_as_a_suggestion():
    book = {"title": "Unlisted Botany", "author": "Anonymous", "note": "A start."}

    proposal, _ = analyze_text(create_reply("program", topics=[TOPIC, TOPIC], books=[book]))

    assert proposal.books[0].source is BookSource.SUGGESTION


def test_sends_every_part_of_a_long_test_within_the_prompt_limit():
    text = "\n".join(f"{number}. term {number}: meaning" for number in range(900))
    items = [{"q": "term", "a": "meaning"}]

    _, server = analyze_text(
        create_reply("test", items=items), valid_reply({"items": items}), text=text
    )

    notes = [server.get_request_data(index)["notes"] for index in range(len(server.requests))]
    assert "".join(notes[1:]) == text
    assert max(map(len, notes)) <= MAX_PROMPT_CHARACTER_COUNT


def test_accepts_either_answer_of_a_repeated_question():
    items = [{"q": "el coche", "a": "car"}, {"q": "el coche", "a": "coach"}]

    proposal, _ = analyze_text(create_reply("test", items=items))

    assert [item.a for item in proposal.items] == ["car / coach"]
