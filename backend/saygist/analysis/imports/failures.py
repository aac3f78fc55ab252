"""The expected failures of an import, each with a message that names its cause."""

from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import MAX_FILE_BYTES, MAX_PDF_PAGE_COUNT, MAX_PHOTO_COUNT

MIN_CHARACTER_COUNT = 100
MAX_CHARACTER_COUNT = 500_000
MAX_LINE_COUNT = 15_000
MAX_PIXEL_COUNT = 51_000_000

_MESSAGES = {
    "no_files": "Add a PDF or at least one photo.",
    "mixed_files": "Import one PDF or a set of photos, not several PDFs or both together.",
    "too_many_photos": f"That’s more than {MAX_PHOTO_COUNT} photos. Remove some and try again.",
    "file_too_large": "{subject} is larger than "
    f"{MAX_FILE_BYTES // 1024**2} MB. Choose a smaller one.",
    "unsupported_type": "{subject} isn’t a supported type. "
    "Choose a PDF, or a JPEG, PNG, HEIC or WebP photo.",
    "corrupt_file": "{subject} is damaged and can’t be opened. Save a new copy and try again.",
    "password_protected": "This PDF is protected by a password. "
    "Save a copy without the password and try again.",
    "too_many_pages": "This PDF has {subject} pages, and the limit is "
    f"{MAX_PDF_PAGE_COUNT} pages. Import a shorter part of it.",
    "too_many_pixels": "{subject} has too many pixels. "
    f"Use an image of at most {MAX_PIXEL_COUNT // 10**6} megapixels.",
    "unreadable_pages": "We couldn’t read {subject}. "
    "Try again with a sharp, well-lit picture that shows the text clearly.",
    "too_little_text": f"We found fewer than {MIN_CHARACTER_COUNT} characters of text, "
    "which is too little to study. Add more of your notes.",
    "too_much_text": "These notes have more than {subject}. Import a shorter part of them.",
    "too_complex": "This PDF is damaged or too complex to read. "
    "Print it to a new PDF and try again.",
    "reading_timeout": "Reading took too long. Try again with fewer pages.",
    "no_pairs": "We found no questions with answers in these notes. "
    "To make a test, edit the text so that each line reads “term: meaning”.",
    "too_many_pairs": "These notes have more than {subject} questions. Import a shorter part.",
    "no_topic": "These notes have too few words to explain as a topic. "
    "Add some sentences in English, or make a test instead.",
    "no_steps": "These notes are too short to split into steps. "
    "Make a topic instead, or start each part with a “#” heading.",
}


def create_failure(code: str, subject: str = "") -> AnalysisError:
    """`subject` is the file, page list or count that the message of `code` names."""
    return AnalysisError(code, _MESSAGES[code].format(subject=subject))


def create_unreadable_failure(page_numbers: list[int]) -> AnalysisError:
    *leading, last = map(str, page_numbers)
    subject = f"pages {', '.join(leading)} and {last}" if leading else f"page {last}"
    return create_failure("unreadable_pages", subject)


def check_text_length(text: str) -> None:
    if len(text) > MAX_CHARACTER_COUNT:
        raise create_failure("too_much_text", f"{MAX_CHARACTER_COUNT:,} characters")
    if sum(1 for line in text.splitlines() if line.strip()) > MAX_LINE_COUNT:
        raise create_failure("too_much_text", f"{MAX_LINE_COUNT:,} lines")
    if len(" ".join(text.replace("#", " ").split())) < MIN_CHARACTER_COUNT:
        raise create_failure("too_little_text")
