from pathlib import Path

import av

from saygist.analysis.errors import AnalysisError
from saygist.errors import RecordingUnreadableError

SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
MAX_DURATION_SECONDS = 90
MAX_PCM_BYTES = MAX_DURATION_SECONDS * SAMPLE_RATE * SAMPLE_BYTES
# Other demuxers, such as those for playlists, can open further files.
OPEN_OPTIONS = {"format_whitelist": "wav,mov,caf,matroska"}


def decode_recording(path: Path) -> bytes:
    """Returns at most `MAX_DURATION_SECONDS` of mono 16-bit PCM at `SAMPLE_RATE`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    samples = bytearray()
    try:
        with path.open("rb") as file, av.open(file, "r", options=OPEN_OPTIONS) as container:
            for frame in container.decode(audio=0):
                for resampled_frame in resampler.resample(frame):
                    samples += resampled_frame.to_ndarray().tobytes()
                if len(samples) >= MAX_PCM_BYTES:
                    break
    except (av.FFmpegError, IndexError) as error:  # IndexError: the file has no audio stream.
        raise AnalysisError(
            RecordingUnreadableError.code, RecordingUnreadableError.message
        ) from error
    return bytes(samples[:MAX_PCM_BYTES])
