"""Turns notes into a test, a topic or a program from their structure alone."""

from saygist.analysis.book_search import infer_category
from saygist.analysis.imports.contracts import Classification, ImportProposal
from saygist.analysis.imports.failures import check_text_length, create_failure
from saygist.analysis.imports.notes.blocks import Block, infer_headings, parse_blocks
from saygist.analysis.imports.notes.classification import (
    classify_notes,
    describe_program,
    describe_test,
)
from saygist.analysis.imports.notes.languages import LANGUAGE_NAMES
from saygist.analysis.imports.notes.library_steps import complete_steps
from saygist.analysis.imports.notes.memorization import create_test_proposal
from saygist.analysis.imports.notes.pair import PairKind
from saygist.analysis.imports.notes.pairs import PairSet, collect_pairs
from saygist.analysis.imports.notes.reading_list import complete_books, extract_books
from saygist.analysis.imports.notes.section import Section
from saygist.analysis.imports.notes.sections import Division, divide_notes
from saygist.analysis.imports.notes.steps import build_steps
from saygist.analysis.imports.notes.titles import clean_heading, find_title_index
from saygist.analysis.imports.notes.topics import build_topic
from saygist.analysis.imports.patterns import count_words
from saygist.content.models import Category, TopicContent

_CATEGORY_SAMPLE_LENGTH = 6000


class BuiltInAnalyzer:
    def analyze_notes(
        self, text: str, classification: Classification | None = None
    ) -> ImportProposal:
        check_text_length(text)
        blocks = parse_blocks(text)
        pairs = collect_pairs(blocks)
        title_index = find_title_index(blocks)
        title = None if title_index is None else clean_heading(blocks[title_index].text)
        outline = infer_headings(blocks)
        sections, division = divide_notes(outline)
        # The text between the title and the first section is front matter.
        if len(sections) > 3 and sections[0].title == title and title_index is not None:
            is_sibling = sum(block.level == outline[title_index].level for block in outline) > 2
            sections = sections if is_sibling else sections[1:]
        match classification or classify_notes(title, blocks, pairs, sections, division):
            case Classification.TEST:
                return _propose_test(title, pairs, text)
            case Classification.PROGRAM:
                return _propose_program(title, outline, sections, division)
            case Classification.TOPIC:
                return _propose_topic(title, [b for i, b in enumerate(outline) if i != title_index])


def _propose_test(title: str | None, pairs: PairSet, text: str) -> ImportProposal:
    if not pairs.items:
        raise create_failure("no_pairs")
    proposal = create_test_proposal(title or "", describe_test(pairs), pairs.items, text)
    if not title:
        languages = (proposal.question_language, proposal.answer_language)
        name = next((LANGUAGE_NAMES[tag] for tag in languages if tag in LANGUAGE_NAMES), None)
        is_vocabulary = name and proposal.is_reversible
        proposal.title = f"{name} vocabulary" if is_vocabulary else _name_test(pairs)
    return proposal


def _name_test(pairs: PairSet) -> str:
    if pairs.kind is not PairKind.QUESTION and count_words(pairs.items[0].q) <= 4:
        return f"{clean_heading(pairs.items[0].q)} and other terms"
    category = infer_category(" ".join(f"{item.q} {item.a}" for item in pairs.items[:50]))
    return "Study questions" if category is Category.OTHER else f"{category.title()} questions"


def _propose_topic(title: str | None, blocks: list[Block]) -> ImportProposal:
    topic = build_topic(title, blocks)
    if topic is None:
        raise create_failure("no_topic")
    topic.category = infer_category(_describe_subject(topic.title, [topic]))
    return ImportProposal(
        classification=Classification.TOPIC,
        reason="Your notes cover one subject that you can explain in a minute.",
        title=topic.title,
        topics=[topic],
    )


def _propose_program(
    title: str | None, blocks: list[Block], sections: list[Section], division: Division
) -> ImportProposal:
    topics = build_steps(sections, title)
    if len(topics) < 2:
        raise create_failure("no_steps")
    title = title or f"{topics[0].title} and more"
    subject = _describe_subject(title, topics)
    category = infer_category(subject)
    steps, library_step_count = complete_steps(topics, category)
    return ImportProposal(
        classification=Classification.PROGRAM,
        reason=describe_program(len(steps), division, library_step_count),
        title=title,
        topics=steps,
        books=complete_books(extract_books(blocks), subject, category),
    )


def _describe_subject(title: str, topics: list[TopicContent]) -> str:
    terms = [keyword.term for topic in topics for keyword in topic.keywords]
    summaries = [topic.reference_summary for topic in topics]
    parts = [title, title, *(topic.title for topic in topics), *terms, *summaries]
    return ". ".join(parts)[:_CATEGORY_SAMPLE_LENGTH]
