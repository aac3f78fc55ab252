"""Generates the PDFs and photos that the import tests and benchmarks read."""

import cv2
import numpy as np
import pypdfium2
from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import BaseDocTemplate, Frame, PageBreak, PageTemplate, Paragraph, Table

STYLES = getSampleStyleSheet()
MARGIN = 60
COLUMN_GAP = 12

VOCABULARY = [
    ("el perro", "dog"),
    ("el gato", "cat"),
    ("la casa", "house"),
    ("la escuela", "school"),
    ("el coche", "car"),
    ("la manzana", "apple"),
    ("el libro", "book"),
    ("la ventana", "window"),
    ("el queso", "cheese"),
    ("la ciudad", "city"),
    ("el caballo", "horse"),
    ("la leche", "milk"),
]
GLOSSARY = [
    ("Allele", "One of two or more versions of a gene that sit at one position on a chromosome."),
    ("Codon", "A run of three bases that specifies one amino acid."),
    ("Gamete", "A sex cell."),
    ("Genotype", "The set of alleles that an individual carries for one gene or for all genes."),
    ("Meiosis", "The cell division that halves the number of chromosomes and makes sex cells."),
    ("Mutation", "A lasting change in a gene, caused by copying errors, radiation or chemicals."),
    ("Phenotype", "The observable features of an organism, which genes and surroundings shape."),
    ("Zygote", "The single cell that forms when an egg and a sperm fuse."),
]
PROSE = (
    "Plants capture sunlight with chlorophyll, a green pigment in the chloroplasts of their "
    "leaves. The light splits water and releases oxygen into the air. The plant then fixes carbon "
    "dioxide and builds glucose, which stores the energy. Glucose travels to the roots or is kept "
    "as starch. Carbon dioxide enters through the stomata, which close in a drought because the "
    "leaf would lose too much water. Without chlorophyll there would be no glucose and no oxygen."
)


def create_paragraph(text, style="BodyText"):
    return Paragraph(text, STYLES[style])


def map_paragraphs(texts):
    return [create_paragraph(text) for text in texts]


def create_pages(page_count):
    return [part for _ in range(page_count) for part in (create_paragraph(PROSE), PageBreak())]


def create_table(rows, widths, is_ruled=False, alignment="TOP"):
    style = [("VALIGN", (0, 0), (-1, -1), alignment)]
    if is_ruled:
        style.append(("GRID", (0, 0), (-1, -1), 0.5, "black"))
    cells = [[create_paragraph(cell) for cell in row] for row in rows]
    return Table(cells, colWidths=widths, style=style, hAlign="LEFT")


def write_pdf(path, flowables, column_count=1, header=None, height=A4[1], **options):
    def draw_margins(canvas, document):
        if header:
            canvas.setFont("Helvetica", 9)
            canvas.drawString(MARGIN, height - 30, header)
            canvas.drawString(A4[0] / 2, 25, f"Page {document.page}")

    width = (A4[0] - 2 * MARGIN + COLUMN_GAP) / column_count
    frames = [
        Frame(MARGIN + index * width, MARGIN, width - COLUMN_GAP, height - 2 * MARGIN)
        for index in range(column_count)
    ]
    document = BaseDocTemplate(str(path), pagesize=(A4[0], height), **options)
    document.addPageTemplates(PageTemplate(frames=frames, onPage=draw_margins))
    document.build(flowables)
    return path


def render_page(pdf_path, page_index=0, scale=2.5):
    with pypdfium2.PdfDocument(pdf_path) as document:
        return document[page_index].render(scale=scale).to_pil().convert("L")


def photograph_page(page, degrees=0, curl=0, shadow=0, seed=0):
    """Bends, rotates and shades `page` on a dark desk, and adds sensor noise."""
    desk = 70
    pixels = np.pad(np.asarray(page) * 0.75 + 45, page.width // 8, constant_values=desk)
    height, width = pixels.shape
    y, x = np.mgrid[:height, :width].astype(np.float32)
    bent_y = y + curl * height * np.sin(3.3 * x / width) * (y / height - 0.35)
    pixels = cv2.remap(pixels, x, bent_y.astype(np.float32), cv2.INTER_LINEAR, borderValue=desk)
    pixels *= 1 - shadow * (1 + np.tanh((0.8 * x + 0.5 * y - 0.7 * width) / 50)) / 2
    pixels += np.random.default_rng(seed).normal(0, 3, pixels.shape)
    photo = Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8))
    return photo.rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor=desk)


def draw_scribbles(seed=0):
    """Rows of random strokes, which stand for handwriting that OCR cannot read."""
    random = np.random.default_rng(seed)
    pixels = np.full((500, 900), 235, np.uint8)
    for top in range(40, 440, 70):
        for left in range(40, 840, 34):
            points = random.integers(0, 28, (6, 2)) + np.array([left, top])
            cv2.polylines(pixels, [points.astype(np.int32)], False, 40, 2)
    return Image.fromarray(pixels)
