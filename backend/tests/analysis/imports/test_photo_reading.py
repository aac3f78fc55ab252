import numpy as np
import pytest
from PIL import ExifTags, Image, ImageOps

from bench.quality.imports import measure_word_recall
from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.reading.noise import separate_articles
from tests.analysis.imports.documents import (
    GLOSSARY,
    PROSE,
    VOCABULARY,
    create_paragraph,
    create_table,
    draw_scribbles,
    photograph_page,
    render_page,
    write_pdf,
)
from tests.analysis.model_server import refused_reply, run_model_server, valid_reply

NOISE = "~~ xq7 |l;; rnrn ee {} wtfk qzx 3#d oe iii lllll mmnw ;;: hjkl bdfg x% " * 3


@pytest.fixture
def render_flowables(tmp_path):
    def render(flowables, height=260, **options):
        return render_page(write_pdf(tmp_path / "page.pdf", flowables, height=height, **options))

    return render


@pytest.fixture
def page(render_flowables):
    return render_flowables([create_paragraph(PROSE)])


@pytest.mark.parametrize(
    "distortion",
    [{"degrees": 12}, {"degrees": 90}, {"degrees": 183}, {"shadow": 0.6}, {"curl": 0.15}],
    ids=str,
)
def test_reads_a_distorted_photo(page, save_image, read_files, distortion):
    notes = read_files(save_image(photograph_page(page, **distortion)))

    assert measure_word_recall(PROSE, notes.text) >= 0.97


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_identifies_a_photo_by_content(page, save_image, read_files, image_format):
    notes = read_files(save_image(page.convert("RGB"), "notes.pdf", format=image_format))

    assert measure_word_recall(PROSE, notes.text) >= 0.97


def test_applies_a_mirrored_exif_orientation(page, save_image, read_files):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 2

    notes = read_files(save_image(ImageOps.mirror(page), exif=exif))

    assert measure_word_recall(PROSE, notes.text) >= 0.97


def test_reads_light_text_on_a_dark_background(page, save_image, read_files):
    assert measure_word_recall(PROSE, read_files(save_image(ImageOps.invert(page))).text) >= 0.97


def test_reads_text_on_a_transparent_background(page, save_image, read_files):
    image = Image.merge("LA", (Image.new("L", page.size), ImageOps.invert(page)))

    assert measure_word_recall(PROSE, read_files(save_image(image, "a.png")).text) >= 0.97


def test_reads_a_page_on_a_textured_desk(page, save_image, read_files):
    grain = np.random.default_rng(0).integers(40, 200, (250, 400), np.uint8)
    desk = Image.fromarray(grain).resize((2000, 1250), Image.Resampling.BICUBIC)
    desk.paste(page, (250, 300))

    assert measure_word_recall(PROSE, read_files(save_image(desk)).text) >= 0.97


def test_keeps_the_cells_of_a_photographed_table(render_flowables, save_image, read_files):
    page = render_flowables([create_table(VOCABULARY, [140, 140], is_ruled=True)], height=400)

    notes = read_files(save_image(photograph_page(page, degrees=4)))

    assert notes.text.splitlines() == ["\t".join(row) for row in VOCABULARY]


def test_reads_photographed_columns_in_order(render_flowables, save_image, read_files):
    entries = [create_paragraph(f"{term}: {definition}") for term, definition in GLOSSARY]

    notes = read_files(save_image(render_flowables(entries, column_count=2)))

    assert [line.partition(":")[0] for line in notes.text.splitlines()] == list(dict(GLOSSARY))


def test_reads_a_scanned_pdf(page, save_image, read_files):
    assert measure_word_recall(PROSE, read_files(save_image(page, "scan.pdf")).text) >= 0.97


def test_names_the_unreadable_photos(page, save_image, read_files):
    readable, scribbled = save_image(page), save_image(draw_scribbles(), "scribbles.jpg")

    with pytest.raises(AnalysisError, match="pages 2 and 3"):
        read_files(readable, scribbled, scribbled)


def test_uses_the_phones_text_for_handwriting(save_image, read_files):
    assert read_files(save_image(draw_scribbles()), device_text=PROSE).text == PROSE


def test_rejects_noise_from_the_phone(save_image, read_files):
    with pytest.raises(AnalysisError, match="couldn’t read page 1"):
        read_files(save_image(draw_scribbles()), device_text=NOISE)


def test_prefers_ocr_to_a_partial_reading_from_the_phone(page, save_image, read_files):
    notes = read_files(save_image(page), device_text=PROSE[:150])

    assert measure_word_recall(PROSE, notes.text) >= 0.97


def test_takes_accents_from_the_phones_text(render_flowables, save_image, read_files):
    text = f"{PROSE} The Spanish word is montaña."

    notes = read_files(save_image(render_flowables([create_paragraph(text)])), device_text=text)

    assert "montaña" in notes.text


def test_uses_the_vision_model_for_handwriting(save_image, read_files):
    with run_model_server(valid_reply({"text": PROSE})) as server:
        notes = read_files(
            save_image(draw_scribbles()), vision_model=server.create_language_model()
        )

    assert notes.text == PROSE


def test_does_not_ask_the_vision_model_about_clear_print(page, save_image, read_files):
    with run_model_server(refused_reply()) as server:
        read_files(save_image(page), vision_model=server.create_language_model())

    assert server.requests == []


def test_keeps_the_phones_text_when_the_vision_model_fails(save_image, read_files):
    with run_model_server(refused_reply()) as server:
        model = server.create_language_model()
        notes = read_files(save_image(draw_scribbles()), device_text=PROSE, vision_model=model)

    assert notes.text == PROSE


@pytest.mark.parametrize(
    ("recognized", "expected"),
    [("Asystem", "A system"), ("ina", "in a"), ("Around", "Around"), ("Abiotic", "Abiotic")],
)
def test_separates_an_article_only_from_a_common_word(recognized, expected):
    assert separate_articles(f"{PROSE} {recognized} of") == f"{PROSE} {expected} of"
