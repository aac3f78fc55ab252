"""Renders positioned pages as editable text, with `#` headings and tab-separated cells."""

from itertools import groupby

from saygist.analysis.imports.layout.emphasis import mark_correct_options, separate_styled_terms
from saygist.analysis.imports.layout.fragments import build_rows
from saygist.analysis.imports.layout.geometry import PageLayout
from saygist.analysis.imports.layout.headings import find_heading_levels, measure_body_size
from saygist.analysis.imports.layout.paragraphs import Paragraph, append_paragraphs
from saygist.analysis.imports.layout.regions import order_lines
from saygist.analysis.imports.layout.running_headers import remove_running_headers
from saygist.analysis.imports.patterns import resolve_hyphens


def render_document(pages: list[PageLayout | str]) -> str:
    """A `str` page has no positions and is kept as it is."""
    parts: list[str] = []
    for _, run in groupby(pages, key=type):
        run_pages = list(run)
        parts += [page for page in run_pages if isinstance(page, str)]
        parts.append(_render_layouts([page for page in run_pages if not isinstance(page, str)]))
    return "\n\n".join(part for part in parts if part)


def _render_layouts(pages: list[PageLayout]) -> str:
    pages = [page for page in pages if page.words]
    if not pages:
        return ""
    body_size = measure_body_size([page for page in pages if not page.is_recognized] or pages)
    page_rows = remove_running_headers([(page, build_rows(page)) for page in pages], body_size)
    paragraphs: list[Paragraph] = []
    for index, (page, rows) in enumerate(zip(pages, page_rows, strict=True)):
        append_paragraphs(paragraphs, order_lines(rows, page), index, page)
    mark_correct_options(paragraphs)
    levels = find_heading_levels(paragraphs, pages, body_size)
    separate_styled_terms([p for index, p in enumerate(paragraphs) if index not in levels])
    text = "\n".join(_render_paragraph(p, levels.get(index)) for index, p in enumerate(paragraphs))
    return resolve_hyphens(text.strip("\n"))


def _render_paragraph(paragraph: Paragraph, level: int | None) -> str:
    if paragraph.lines[0].is_table_header:
        return f"# {paragraph.text}"
    return f"\n{'#' * level} {' '.join(paragraph.text.split())}" if level else paragraph.text
