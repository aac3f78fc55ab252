"""The client of the operator's own OpenAI-compatible transcription server."""

import io
import re
import wave
from pathlib import Path

import httpx
from pydantic import BaseModel, ValidationError

from saygist.analysis.errors import AnalysisError
from saygist.transcription.audio import SAMPLE_BYTES, SAMPLE_RATE, decode_recording

# Whisper describes silence and noise with annotations such as "[BLANK_AUDIO]".
ANNOTATION_PATTERN = re.compile(r"\[[^\]]*\]")


class _Reply(BaseModel):
    text: str


def _encode_wav(samples: bytes) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples)
    return output.getvalue()


class ServerTranscriber:
    def __init__(
        self, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._base_url = base_url
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds

    def transcribe_recording(self, path: Path) -> str:
        wav = _encode_wav(decode_recording(path))
        try:
            response = httpx.post(
                f"{self._base_url.rstrip('/')}/audio/transcriptions",
                headers=self._headers,
                data={"model": self._model, "language": "en", "response_format": "json"},
                files={"file": ("recording.wav", wav, "audio/wav")},
                timeout=self._timeout_seconds,
            )
            reply = _Reply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise AnalysisError(
                "transcription_unavailable", "We can’t transcribe recordings right now."
            ) from error
        return " ".join(ANNOTATION_PATTERN.sub(" ", reply.text).split())
