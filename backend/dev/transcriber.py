from pathlib import Path

from pocketsphinx import Decoder

from saygist.transcription.audio import SAMPLE_RATE, decode_recording


class PocketSphinxTranscriber:
    """Needs no server, but is too inaccurate for grading."""

    def transcribe_recording(self, path: Path) -> str:
        samples = decode_recording(path)
        if not any(samples):  # The decoder reports words for digital silence.
            return ""
        decoder = Decoder(samprate=SAMPLE_RATE, loglevel="FATAL", fwdflat=False, bestpath=False)
        decoder.start_utt()
        decoder.process_raw(samples, full_utt=True)
        decoder.end_utt()
        hypothesis = decoder.hyp()
        return str(hypothesis.hypstr) if hypothesis else ""
