import pytest

from saygist.analysis.imports.contracts import ImportFile
from saygist.analysis.imports.reader import FileNotesReader
from tests.analysis.imports.documents import write_pdf


@pytest.fixture
def read_files():
    def read(*paths, device_text=None, on_progress=lambda *_: None, **options):
        files = [ImportFile(path, device_text) for path in paths]
        return FileNotesReader(**options).read_notes(files, on_progress)

    return read


@pytest.fixture
def save_image(tmp_path):
    def save(image, name="photo.jpg", **options):
        image.save(tmp_path / name, **options)
        return tmp_path / name

    return save


@pytest.fixture
def read_lines(tmp_path, read_files):
    def read(flowables, **options):
        text = read_files(write_pdf(tmp_path / "notes.pdf", flowables, **options)).text
        return [line for line in text.splitlines() if line]

    return read
