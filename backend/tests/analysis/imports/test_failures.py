import zlib

import pytest
from PIL import Image

from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import MAX_FILE_BYTES
from tests.analysis.imports.documents import (
    PROSE,
    create_pages,
    create_paragraph,
    draw_scribbles,
    write_pdf,
)


@pytest.fixture
def capture_failure(read_files):
    def capture(*paths, **options):
        with pytest.raises(AnalysisError) as failure:
            read_files(*paths, **options)
        return failure.value

    return capture


@pytest.fixture
def write_file(tmp_path):
    def write(content):
        (tmp_path / "upload").write_bytes(content)
        return tmp_path / "upload"

    return write


@pytest.fixture
def pdf_path(tmp_path):
    return write_pdf(tmp_path / "notes.pdf", [create_paragraph(PROSE)])


def test_rejects_51_pages(tmp_path, capture_failure):
    path = write_pdf(tmp_path / "long.pdf", create_pages(51))

    assert "has 51 pages" in capture_failure(path).message


def test_accepts_50_pages(tmp_path, read_files):
    pages = create_pages(50)

    assert read_files(write_pdf(tmp_path / "long.pdf", pages)).page_count == 50


def test_rejects_a_password(tmp_path, capture_failure):
    path = write_pdf(tmp_path / "locked.pdf", [create_paragraph(PROSE)], encrypt="secret")

    assert capture_failure(path).code == "password_protected"


def test_rejects_fewer_than_100_characters(tmp_path, capture_failure):
    path = write_pdf(tmp_path / "short.pdf", [create_paragraph(PROSE[:99])])

    assert capture_failure(path).code == "too_little_text"


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "corrupt_file"),
        (b"%PDF-1.7 and nothing else", "corrupt_file"),
        (b"\xff\xd8\xff\xe0 and nothing else", "corrupt_file"),
        (b"PK\x03\x04 an office document", "unsupported_type"),
        (PROSE.encode(), "unsupported_type"),
    ],
)
def test_names_the_cause_for_invalid_content(write_file, capture_failure, content, code):
    assert capture_failure(write_file(content)).code == code


def test_rejects_a_truncated_photo(save_image, write_file, capture_failure):
    content = save_image(draw_scribbles()).read_bytes()

    assert capture_failure(write_file(content[: len(content) // 2])).code == "corrupt_file"


def test_rejects_one_byte_over_the_size_limit(write_file, capture_failure):
    assert capture_failure(write_file(bytes(MAX_FILE_BYTES + 1))).code == "file_too_large"


def test_rejects_an_image_with_too_many_pixels(save_image, capture_failure):
    path = save_image(Image.new("1", (9000, 8000)), "huge.png")

    assert capture_failure(path).code == "too_many_pixels"


def test_rejects_a_pdf_among_photos(pdf_path, save_image, capture_failure):
    assert capture_failure(save_image(draw_scribbles()), pdf_path).code == "mixed_files"


def test_rejects_21_photos(save_image, capture_failure):
    assert capture_failure(*[save_image(draw_scribbles())] * 21).code == "too_many_photos"


def test_names_the_unreadable_pages_of_a_scan(save_image, capture_failure):
    assert "page 1" in capture_failure(save_image(draw_scribbles(), "scan.pdf")).message


def test_stops_at_the_timeout(pdf_path, capture_failure):
    assert capture_failure(pdf_path, timeout_seconds=0).code == "reading_timeout"


def test_rejects_a_pdf_that_exceeds_the_parsers_memory(write_file, capture_failure):
    compressor = zlib.compressobj(1)
    stream = b"".join(compressor.compress(bytes(2**20)) for _ in range(700)) + compressor.flush()
    content = (
        b"%%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n"
        b"2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n"
        b"3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Contents 4 0 R>>endobj\n"
        b"4 0 obj<</Filter/FlateDecode/Length %d>>stream\n%s\nendstream endobj\n"
        b"trailer<</Root 1 0 R>>"
    ) % (len(stream), stream)

    assert capture_failure(write_file(content)).code == "too_complex"
