import pypdfium2
import pytest
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Image, Spacer

from tests.analysis.imports.documents import (
    GLOSSARY,
    PROSE,
    VOCABULARY,
    create_pages,
    create_paragraph,
    draw_scribbles,
    map_paragraphs,
    write_pdf,
)


def test_joins_the_wrapped_lines_of_a_paragraph(read_lines):
    assert read_lines([create_paragraph(PROSE)]) == [PROSE]


def test_marks_headings_by_rank(read_lines):
    headings = [create_paragraph("Plants", "Heading1"), create_paragraph("Leaves", "Heading2")]

    assert read_lines([*headings, create_paragraph(PROSE)]) == ["# Plants", "## Leaves", PROSE]


@pytest.mark.parametrize("column_count", [2, 3])
def test_reads_columns_one_after_the_other(read_lines, column_count):
    entries = [f"{term}: {definition}" for term, definition in GLOSSARY]

    lines = read_lines(map_paragraphs(entries), column_count=column_count, height=270)

    assert lines == entries


def test_separates_a_bold_term_from_its_definition(read_lines):
    lines = read_lines(map_paragraphs(f"<b>{term}</b> {text}" for term, text in GLOSSARY))

    assert lines == [f"{term}: {text}" for term, text in GLOSSARY]


def test_keeps_entries_with_dot_leaders_on_their_own_lines(read_lines):
    entries = [f"{term} {'.' * 60} {meaning}" for term, meaning in VOCABULARY]

    assert read_lines(map_paragraphs(entries)) == entries


def test_restores_bullets_that_are_drawn_as_shapes(tmp_path, read_files):
    canvas = Canvas(str(tmp_path / "list.pdf"))
    for index, (_, definition) in enumerate(GLOSSARY):
        canvas.circle(62, 704 - 20 * index, 2, fill=1)
        canvas.drawString(72, 700 - 20 * index, definition)
    canvas.save()

    lines = read_files(tmp_path / "list.pdf").text.splitlines()

    assert lines == [f"• {definition}" for _, definition in GLOSSARY]


def test_reports_an_unreadable_picture_in_a_typed_document(tmp_path, save_image, read_files):
    picture = Image(save_image(draw_scribbles()), width=460, height=400)

    notes = read_files(write_pdf(tmp_path / "a.pdf", [*create_pages(1), picture]))

    assert (notes.text, notes.unreadable_page_numbers) == (PROSE, [2])


def test_removes_running_headers_and_page_numbers(read_lines):
    assert read_lines(create_pages(3), header="Biology handbook") == [PROSE] * 3


def test_reads_a_rotated_page(tmp_path, read_files):
    with pypdfium2.PdfDocument(write_pdf(tmp_path / "a.pdf", [create_paragraph(PROSE)])) as pdf:
        pdf[0].set_rotation(90)
        pdf.save(tmp_path / "rotated.pdf")

    assert read_files(tmp_path / "rotated.pdf").text == PROSE


def test_identifies_a_pdf_by_content(tmp_path, read_files):
    assert read_files(write_pdf(tmp_path / "notes.jpg", [create_paragraph(PROSE)])).text == PROSE


def test_reports_progress_after_each_page(tmp_path, read_files):
    path = write_pdf(tmp_path / "a.pdf", create_pages(2))
    progress = []

    read_files(path, on_progress=lambda *counts: progress.append(counts))

    assert progress == [(0, 2), (1, 2), (2, 2)]


def test_stops_when_the_progress_callback_raises(tmp_path, read_files):
    def cancel_reading(finished_count, _):
        if finished_count:
            raise InterruptedError

    with pytest.raises(InterruptedError):
        read_files(
            write_pdf(tmp_path / "a.pdf", map_paragraphs([PROSE])), on_progress=cancel_reading
        )


def test_orders_letters_that_are_drawn_after_their_line(tmp_path, read_files):
    canvas = Canvas(str(tmp_path / "notes.pdf"))
    for y in range(700, 500, -40):
        canvas.drawString(72, y, "el ni")
        canvas.drawString(72 + canvas.stringWidth("el niñ"), y, "o: the little boy next door")
        canvas.drawString(72 + canvas.stringWidth("el ni"), y, "ñ")
    canvas.save()

    assert read_files(tmp_path / "notes.pdf").text.count("el niño: the little boy next door") == 5


def test_adds_no_colon_to_a_numbered_term_that_has_a_separator(read_lines):
    entries = [f"1. <b>{term}</b> (n.) – {meaning}" for term, meaning in VOCABULARY]

    assert read_lines(map_paragraphs(entries))[0] == "1. el perro (n.) – dog"


@pytest.mark.parametrize(
    "second_line", ["<b>yield</b> the income from a bond", "<i>The tariff raised prices.</i>"]
)
def test_ends_an_unpunctuated_entry_at_a_change_of_style(read_lines, second_line):
    entry = (
        "<b>tariff</b> a tax that a government charges on goods that enter the country from abroad"
    )

    assert len(read_lines([create_paragraph(f"{entry}<br/>{second_line}")])) == 2


def test_joins_a_number_that_closes_a_parenthesis_to_its_paragraph(read_lines):
    assert read_lines([create_paragraph(f"{PROSE} (p.<br/>15)")]) == [f"{PROSE} (p. 15)"]


def test_keeps_a_chapter_heading_at_the_top_of_every_page(read_lines):
    pages = [
        [create_paragraph(f"Chapter {number}", "Heading3"), Spacer(0, 20), *create_pages(1)]
        for number in (1, 2, 3)
    ]

    lines = read_lines([part for page in pages for part in page])

    assert lines[::2] == ["# Chapter 1", "# Chapter 2", "# Chapter 3"]


def test_separates_bold_terms_below_index_letters(read_lines):
    entries = [part for term, text in GLOSSARY for part in (term[0], f"<b>{term}.</b> {text}")]

    lines = read_lines([create_paragraph("Glossary", "Title"), *map_paragraphs(entries)])

    assert [line for line in lines if ":" in line] == [f"{term}: {text}" for term, text in GLOSSARY]


def test_replaces_the_verb_after_a_bold_term_with_a_colon(read_lines):
    lines = read_lines(map_paragraphs(f"<b>{term}</b> means {text}" for term, text in VOCABULARY))

    assert lines == [f"{term}: {text}" for term, text in VOCABULARY]


def test_marks_the_only_bold_option_as_correct(read_lines):
    lines = read_lines(map_paragraphs([PROSE, "A. Starch", "<b>B. Glucose</b>", "C. Water"]))

    assert lines[1:] == ["A. Starch", "B. Glucose ✓", "C. Water"]


@pytest.mark.parametrize(("text", "y"), [("ECON 101 – Fall", 35), ("Sheet1", 800)])
def test_removes_the_footer_or_default_header_of_a_single_page(tmp_path, read_files, text, y):
    canvas = Canvas(str(tmp_path / "notes.pdf"))
    canvas.drawString(72, y, text)
    for index, (term, meaning) in enumerate(VOCABULARY):
        canvas.drawString(72, 750 - 16 * index, f"{term}: {meaning}")
    canvas.save()

    assert text not in read_files(tmp_path / "notes.pdf").text


def test_joins_the_lines_of_a_wrapped_slide_title(tmp_path, read_files):
    canvas = Canvas(str(tmp_path / "slides.pdf"), pagesize=(720, 540))
    for number in range(1, 4):
        canvas.setFontSize(40)
        canvas.drawCentredString(360, 440, f"Module {number}: Understanding")
        canvas.drawCentredString(360, 392, "customers")
        canvas.setFontSize(24)
        canvas.drawString(50, 300, "- A case study")
        canvas.showPage()
    canvas.save()

    assert "Module 2: Understanding customers" in read_files(tmp_path / "slides.pdf").text


def test_does_not_join_the_few_short_lines_of_a_page(read_lines):
    lines = [
        "Tuesday, January 26, Life and death in the trenches",
        "Merriman, Modern Europe, ch. 9",
    ]

    assert read_lines(map_paragraphs(lines * 2)) == lines * 2


def test_removes_a_page_number_far_above_the_edge(tmp_path, read_files):
    canvas = Canvas(str(tmp_path / "notes.pdf"))
    for index, (term, meaning) in enumerate(VOCABULARY):
        canvas.drawString(72, 400 - 16 * index, f"{term}: {meaning}")
    canvas.drawString(300, 145, "7")
    canvas.save()

    assert "7" not in read_files(tmp_path / "notes.pdf").text
