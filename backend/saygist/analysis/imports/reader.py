"""Reads one PDF or a set of photos into editable text."""

import os
import time
from collections import deque
from collections.abc import Callable, Iterable
from concurrent.futures import Future, ThreadPoolExecutor
from functools import partial
from typing import TYPE_CHECKING

import numpy as np

from saygist.analysis.imports.contracts import (
    MAX_FILE_BYTES,
    MAX_PHOTO_COUNT,
    ExtractedNotes,
    ImportFile,
    ProgressCallback,
)
from saygist.analysis.imports.failures import (
    check_text_length,
    create_failure,
    create_unreadable_failure,
)
from saygist.analysis.imports.layout.document import render_document
from saygist.analysis.imports.reading.files import (
    check_photo,
    decode_photo,
    is_costly_to_decode,
    is_pdf,
)
from saygist.analysis.imports.reading.noise import separate_articles
from saygist.analysis.imports.reading.page_reading import (
    PageReading,
    count_characters,
    read_page_image,
)
from saygist.analysis.imports.reading.pdf import open_pdf
from saygist.analysis.imports.reading.pdf_messages import PdfPage

if TYPE_CHECKING:  # The model client is slow to import, and most servers have no vision model.
    from saygist.analysis.language_model import LanguageModel

READING_TIMEOUT_SECONDS = 240
# Each thread holds one page and one Tesseract process, so this bounds the job's memory.
_THREAD_COUNT = min(os.cpu_count() or 1, 4)

_PageTask = Callable[[], PageReading]


class FileNotesReader:
    def __init__(
        self,
        vision_model: "LanguageModel | None" = None,
        timeout_seconds: float = READING_TIMEOUT_SECONDS,
    ) -> None:
        self._vision_model = vision_model
        self._timeout_seconds = timeout_seconds

    def read_notes(self, files: list[ImportFile], on_progress: ProgressCallback) -> ExtractedNotes:
        _check_files(files)
        deadline = time.monotonic() + self._timeout_seconds
        read_files = self._read_pdf if is_pdf(files[0].path) else self._read_photos
        readings, unreadable_page_numbers = read_files(files, on_progress, deadline)
        text = render_document([reading.content for reading in readings if reading.content])
        if not any(reading.is_typed for reading in readings):
            text = separate_articles(text)
        check_text_length(text)
        return ExtractedNotes(text, len(readings), unreadable_page_numbers)

    def _read_photos(
        self, files: list[ImportFile], on_progress: ProgressCallback, deadline: float
    ) -> tuple[list[PageReading], list[int]]:
        """Any unreadable photo fails the import, since the user can retake or remove it."""
        tasks = (
            # Decoding on this thread keeps only one full-size image in memory.
            partial(
                read_page_image,
                decode_photo(file.path, _name_file(index, files)),
                file.device_text,
                self._vision_model,
            )
            for index, file in enumerate(files)
        )
        is_costly = any(is_costly_to_decode(file.path) for file in files)
        thread_count = max(_THREAD_COUNT // 2, 1) if is_costly else _THREAD_COUNT
        readings = _run_tasks(tasks, len(files), on_progress, deadline, thread_count)
        if unreadable := [n for n, reading in enumerate(readings, start=1) if not reading.content]:
            raise create_unreadable_failure(unreadable)
        return readings, []

    def _read_pdf(
        self, files: list[ImportFile], on_progress: ProgressCallback, deadline: float
    ) -> tuple[list[PageReading], list[int]]:
        """Unreadable pages fail a scan, but not a typed document, where they are pictures."""
        with open_pdf(files[0].path, deadline) as (page_count, pages):
            tasks = (partial(self._read_pdf_page, page) for page in pages)
            readings = _run_tasks(tasks, page_count, on_progress, deadline, _THREAD_COUNT)
        unreadable = [
            number
            for number, reading in enumerate(readings, start=1)
            if not reading.content and reading.has_marks
        ]
        typed_count = sum(reading.is_typed for reading in readings)
        if len(unreadable) > typed_count:
            raise create_unreadable_failure(unreadable)
        return readings, unreadable

    def _read_pdf_page(self, page: PdfPage) -> PageReading:
        layer_length = count_characters(page.layout)
        text_layer = PageReading(page.layout, is_typed=True)
        if page.raster is None:
            return text_layer if layer_length else PageReading(None, has_marks=False)
        pixels = np.frombuffer(page.raster.pixels, np.uint8).reshape(page.raster.size[::-1])
        reading = read_page_image(pixels, None, self._vision_model)
        if count_characters(reading.content) > layer_length + 100 or not layer_length:
            return reading
        return text_layer


def _name_file(index: int, files: list[ImportFile]) -> str:
    return f"Photo {index + 1}" if len(files) > 1 else "This file"


def _check_files(files: list[ImportFile]) -> None:
    if not files:
        raise create_failure("no_files")
    if len(files) > MAX_PHOTO_COUNT:
        raise create_failure("too_many_photos")
    for index, file in enumerate(files):
        if file.path.stat().st_size > MAX_FILE_BYTES:
            raise create_failure("file_too_large", _name_file(index, files))
        if not is_pdf(file.path):
            check_photo(file.path, _name_file(index, files))
        elif len(files) > 1:
            raise create_failure("mixed_files")


def _run_tasks(
    tasks: Iterable[_PageTask],
    page_count: int,
    on_progress: ProgressCallback,
    deadline: float,
    thread_count: int,
) -> list[PageReading]:
    """Runs the tasks in parallel, taking the next one only when a thread is about to be free."""
    readings: list[PageReading] = []
    pending: deque[Future[PageReading]] = deque()

    def collect_reading() -> None:
        try:
            readings.append(pending.popleft().result(max(deadline - time.monotonic(), 0)))
        except TimeoutError as error:
            raise create_failure("reading_timeout") from error
        on_progress(len(readings), page_count)

    on_progress(0, page_count)
    executor = ThreadPoolExecutor(thread_count)
    try:
        for task in tasks:
            pending.append(executor.submit(task))
            while pending and (pending[0].done() or len(pending) > thread_count):
                collect_reading()
        while pending:
            collect_reading()
    finally:
        executor.shutdown(wait=False, cancel_futures=True)
    return readings
