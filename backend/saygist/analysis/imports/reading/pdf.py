"""Streams the pages of a PDF from the parser process."""

import pickle
import subprocess
import sys
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO, TypeVar

import saygist
from saygist.analysis.imports.contracts import MAX_PDF_PAGE_COUNT
from saygist.analysis.imports.failures import create_failure
from saygist.analysis.imports.reading.pdf_messages import PdfFailure, PdfPage

_PARSER_MODULE = "saygist.analysis.imports.reading.pdf_parser"
_Message = TypeVar("_Message")


@contextmanager
def open_pdf(path: Path, deadline: float) -> Iterator[tuple[int, Iterator[PdfPage]]]:
    """Yields the page count and the pages. `deadline` is a `time.monotonic` value."""
    with subprocess.Popen(
        [sys.executable, "-m", _PARSER_MODULE, str(path.resolve())],
        stdin=subprocess.DEVNULL,
        stdout=subprocess.PIPE,
        cwd=Path(saygist.__file__).parents[1],
    ) as process:
        timer = threading.Timer(deadline - time.monotonic(), process.kill)
        timer.start()
        try:
            stream = process.stdout
            assert stream is not None
            page_count = _receive_message(stream, int, deadline)
            if page_count > MAX_PDF_PAGE_COUNT:
                raise create_failure("too_many_pages", str(page_count))
            yield (
                page_count,
                (_receive_message(stream, PdfPage, deadline) for _ in range(page_count)),
            )
        finally:
            timer.cancel()
            process.kill()


def _receive_message(stream: IO[bytes], expected_type: type[_Message], deadline: float) -> _Message:
    try:
        message = pickle.load(stream)
    except (EOFError, pickle.UnpicklingError) as error:
        is_late = time.monotonic() >= deadline
        raise create_failure("reading_timeout" if is_late else "too_complex") from error
    if isinstance(message, PdfFailure):
        raise create_failure(*message)
    assert isinstance(message, expected_type)
    return message
