import pytest
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import FrameBreak, PageBreak, Table

from tests.analysis.imports.documents import (
    GLOSSARY,
    VOCABULARY,
    create_table,
    map_paragraphs,
)


@pytest.mark.parametrize("alignment", ["TOP", "MIDDLE", "BOTTOM"])
@pytest.mark.parametrize("is_ruled", [True, False])
def test_keeps_wrapped_table_cells_whole(read_lines, is_ruled, alignment):
    lines = read_lines([create_table(GLOSSARY, [90, 190], is_ruled, alignment)])

    assert lines == ["\t".join(row) for row in GLOSSARY]


def test_pairs_terms_and_meanings_typed_as_two_columns(read_lines):
    terms, meanings = zip(*VOCABULARY, strict=True)

    lines = read_lines(
        [*map_paragraphs(terms), FrameBreak(), *map_paragraphs(meanings)], column_count=2
    )

    assert lines == ["\t".join(row) for row in VOCABULARY]


def test_reads_a_table_in_another_script(read_lines):
    registerFont(UnicodeCIDFont("HeiseiMin-W3"))
    rows = [
        (f"{word}する", "to do something")
        for word in ("開発", "修正", "相談", "設定", "反映", "報告")
    ]

    lines = read_lines([Table(rows, style=[("FONT", (0, 0), (0, -1), "HeiseiMin-W3")])])

    assert lines == ["\t".join(row) for row in rows]


def test_adds_no_colon_to_a_bold_term_that_wraps_in_its_cell(read_lines):
    rows = [(f"<b>{term} definition</b>", meaning) for term, meaning in GLOSSARY]

    lines = read_lines([create_table(rows, [70, 380], is_ruled=True)])

    assert lines == [f"{term} definition\t{meaning}" for term, meaning in GLOSSARY]


@pytest.mark.parametrize(
    ("first_row", "expected_line"),
    [(("Nombre", "Sentido"), "# Nombre\tSentido"), (("el pan", "bread"), "el pan\tbread")],
)
def test_marks_a_bold_first_row_as_a_header_if_it_is_capitalized(
    read_lines, first_row, expected_line
):
    rows = [[f"<b>{cell}</b>" for cell in first_row], *VOCABULARY]

    assert read_lines([create_table(rows, [140, 140])])[0] == expected_line


def test_separates_the_term_on_each_card_of_a_grid(read_lines):
    cards = [f"<b>{term}</b><br/>{meaning}" for term, meaning in VOCABULARY]
    rows = [cards[start : start + 3] for start in range(0, len(cards), 3)]

    lines = read_lines([create_table(rows, [140] * 3, is_ruled=True)])

    assert lines[0] == "el perro: dog\tel gato: cat\tla casa: house"


@pytest.mark.parametrize("alignment", ["TOP", "BOTTOM"])
def test_keeps_the_wrapped_cells_of_a_table_without_padding_whole(read_lines, alignment):
    table = create_table(GLOSSARY, [90, 230], alignment=alignment)
    table.setStyle([(side, (0, 0), (-1, -1), 0) for side in ("TOPPADDING", "BOTTOMPADDING")])

    assert read_lines([table]) == ["\t".join(row) for row in GLOSSARY]


def test_separates_a_right_aligned_number_from_the_next_cell(read_lines):
    rows = [("Chapter", "Term", "Meaning"), *(("6", *row) for row in VOCABULARY)]
    style = [("ALIGN", (0, 1), (0, -1), "RIGHT"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]

    assert read_lines([Table(rows, [70, 90, 90], style=style)]) == list(map("\t".join, rows))


def test_joins_question_and_answer_labels_to_their_text(read_lines):
    rows = [
        row
        for number, (term, text) in enumerate(GLOSSARY, start=1)
        for row in ((f"Q.{number}", f"Define {term}."), ("Ans.", text))
    ]

    assert read_lines([create_table(rows, [40, 430])]) == list(map(" ".join, rows))


@pytest.mark.parametrize("overflow", ["of a cell.", "of a cell, in a pair or in a longer series."])
def test_joins_a_tabbed_definition_that_wraps_to_the_margin(tmp_path, read_files, overflow):
    rows = [GLOSSARY[1], GLOSSARY[2], ("Allele", GLOSSARY[0][1][:-1]), (overflow, ""), GLOSSARY[7]]
    canvas = Canvas(str(tmp_path / "notes.pdf"))
    for y, (term, meaning) in zip((740, 718, 696, 682, 660), rows, strict=True):
        canvas.drawString(40, y, term)
        canvas.drawString(130, y, meaning)
    canvas.save()

    assert f"on a chromosome {overflow}" in read_files(tmp_path / "notes.pdf").text


def test_joins_a_table_row_that_a_page_break_splits(read_lines):
    first_page = [*GLOSSARY[1:3], ("Stem", "A cell that can turn into")]
    second_page = [("cell", "other kinds."), *GLOSSARY[6:]]
    first, second = (create_table(rows, [80, 390], True) for rows in (first_page, second_page))

    lines = read_lines([first, PageBreak(), second])

    assert lines[2] == "Stem cell\tA cell that can turn into other kinds."


def test_removes_the_marks_in_the_margin_of_an_exam(read_lines):
    rows = [(f"{n}. What is a {term}?", f"[{n}]") for n, (term, _) in enumerate(GLOSSARY, start=1)]

    assert read_lines([create_table(rows, [420, 40])]) == [question for question, _ in rows]
