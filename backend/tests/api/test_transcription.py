import av
import numpy
import pytest

from saygist.analysis.errors import AnalysisError
from saygist.transcription.audio import MAX_PCM_BYTES, SAMPLE_BYTES, SAMPLE_RATE, decode_recording
from saygist.transcription.server_transcriber import ServerTranscriber
from tests.api.factories import UNTRANSCRIBED, build_wav
from tests.api.json_server import serve_json


def transcribe_session(user, session_id):
    return user.post(f"/sessions/{session_id}/transcription")


def write_one_second(path, container_format, codec):
    with av.open(path, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, layout="stereo")
        frame = av.AudioFrame.from_ndarray(numpy.ones((1, 96_000), "int16"), "s16", "stereo")
        frame.sample_rate = 48_000
        container.mux([*stream.encode(frame), *stream.encode(None)])


@pytest.fixture
def wav_path(tmp_path):
    path = tmp_path / "recording"
    path.write_bytes(build_wav())
    return path


def test_free_user_gets_a_transcript(user):
    response = transcribe_session(user, user.create_recorded_session())

    assert response.json() == {"transcript": "cells divide"}


def test_recording_with_no_words_gives_an_empty_transcript(user, engines):
    engines.transcriber.transcribe_recording.side_effect = [""]

    assert transcribe_session(user, user.create_recorded_session()).json() == {"transcript": ""}


def test_transcription_requires_the_recording(user):
    response = transcribe_session(user, user.create_session(**UNTRANSCRIBED))

    assert (response.status_code, response.json()["code"]) == (409, "recording_missing")


@pytest.mark.parametrize(
    ("error_code", "expected_status"),
    [("recording_unreadable", 422), ("transcription_unavailable", 503)],
)
def test_status_distinguishes_a_permanent_failure_from_a_temporary_one(
    user, engines, error_code, expected_status
):
    engines.transcriber.transcribe_recording.side_effect = AnalysisError(error_code, "Failed.")

    assert transcribe_session(user, user.create_recorded_session()).status_code == expected_status


def test_failed_transcription_is_retried_by_the_next_request(user, engines):
    error = AnalysisError("transcription_unavailable", "Failed.")
    engines.transcriber.transcribe_recording.side_effect = [error, "cells divide"]
    session_id = user.create_recorded_session()

    assert [transcribe_session(user, session_id).status_code for _ in range(2)] == [503, 200]


def test_slow_transcription_continues_for_the_next_request(user, engines, create_client):
    session_id = user.create_recorded_session()
    engines.pause()

    client = create_client(session_job_wait_seconds=0.05)
    first_response = transcribe_session(user.use_client(client), session_id)
    engines.resume()

    assert first_response.json()["code"] == "transcription_pending"
    assert transcribe_session(user, session_id).json() == {"transcript": "cells divide"}
    assert engines.transcriber.transcribe_recording.call_count == 1


@pytest.mark.parametrize(
    ("container_format", "codec", "media_type"),
    [
        ("wav", "pcm_s16le", "audio/wav"),
        ("ipod", "aac", "audio/mp4"),
        ("caf", "pcm_s16le", "audio/x-caf"),
        ("webm", "libopus", "audio/webm"),
    ],
)
def test_each_phone_format_is_stored_and_decoded(
    user, tmp_path, container_format, codec, media_type
):
    path = tmp_path / "recording"
    write_one_second(path, container_format, codec)
    url = f"/sessions/{user.create_session()}/recording"

    user.put(url, content=path.read_bytes())

    assert user.get(url).headers["content-type"] == media_type
    assert len(decode_recording(path)) == pytest.approx(SAMPLE_RATE * SAMPLE_BYTES, rel=0.05)


def test_decoding_stops_at_the_duration_limit(wav_path):
    wav_path.write_bytes(build_wav(seconds=200, sample_rate=8000))

    assert len(decode_recording(wav_path)) == MAX_PCM_BYTES


def test_corrupt_audio_is_reported_as_unreadable(wav_path):
    wav_path.write_bytes(b"RIFF\0\0\0\0WAVE truncated")

    with pytest.raises(AnalysisError) as raised:
        decode_recording(wav_path)

    assert raised.value.code == "recording_unreadable"


def test_server_transcriber_sends_wav(wav_path):
    requests = []

    def get_reply(path, body):
        requests.append((path, b"WAVEfmt" in body))
        return 200, {"text": ""}

    with serve_json(get_reply) as url:
        ServerTranscriber(f"{url}/v1", "model", None, 5).transcribe_recording(wav_path)

    assert requests == [("/v1/audio/transcriptions", True)]


def test_server_transcriber_drops_annotations(wav_path):
    with serve_json(lambda *_: (200, {"text": " Cells divide.\n [BLANK_AUDIO]"})) as url:
        transcript = ServerTranscriber(url, "model", None, 5).transcribe_recording(wav_path)

    assert transcript == "Cells divide."


@pytest.mark.parametrize("reply", [(200, {"error": "failed"}), (500, {"text": ""})])
def test_server_transcriber_reports_a_reply_without_a_transcript(wav_path, reply):
    with serve_json(lambda *_: reply) as url, pytest.raises(AnalysisError) as raised:
        ServerTranscriber(url, "model", None, 5).transcribe_recording(wav_path)

    assert raised.value.code == "transcription_unavailable"
