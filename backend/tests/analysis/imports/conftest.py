import pytest

from saygist.analysis.imports.contracts import ImportFile
from saygist.analysis.imports.reader import FileNotesReader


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
