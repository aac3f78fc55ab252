from pathlib import Path
from typing import Protocol


class Transcriber(Protocol):
    def transcribe_recording(self, path: Path) -> str:
        """Returns an empty string for a recording with no words. Raises `AnalysisError`."""
