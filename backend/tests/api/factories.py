import io
import time
import wave
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from reportlab.pdfgen.canvas import Canvas

PDF_BYTES = b"%PDF-1.7 notes"
JPEG_BYTES = b"\xff\xd8\xff\xe0 photo"


def create_id():
    return str(uuid4())


def create_email():
    return f"learner-{uuid4().hex}@example.com"


def build_keyword_score(score):
    return {"score": score, "covered": ["antibody"], "missed": ["antigen"]}


def build_session(**overrides):
    return {
        "topicId": "t001",
        "topicTitle": "How vaccines work",
        "category": "health",
        "difficulty": 2,
        "isReview": False,
        "state": "scored",
        "studyStartedAt": "2027-01-11T18:00:00.000Z",
        "studySeconds": 900,
        "submittedAt": "2027-01-11T18:16:00.250Z",
        "localDate": "2027-01-11",
        "timezone": "Europe/London",
        "attempts": 1,
        "durationSec": 55.5,
        "longPauseCount": 1,
        "transcript": "a vaccine teaches the body to make antibodies",
        "keywordScore": build_keyword_score(50),
    } | overrides


UNTRANSCRIBED = {"state": "submitted", "transcript": "", "keywordScore": None}


def build_program(**overrides):
    return {
        "title": "Immunity",
        "origin": "goal",
        "steps": [{"topicId": "t001", "title": "How vaccines work"}],
        "books": [{"title": "A book", "author": "An author", "note": "", "source": "catalogue"}],
        "createdAt": "2027-01-11T18:00:00.000Z",
        "updatedAt": "2027-01-11T18:00:00.000Z",
    } | overrides


def build_attempt(**overrides):
    return {
        "finishedAt": "2027-01-11T18:00:00.000Z",
        "isReversed": False,
        "results": [{"itemIndex": 0, "isCorrect": True}],
    } | overrides


def build_wav(seconds=0.1, sample_rate=16_000, channel_count=1):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((channel_count, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(b"\x01\x00" * int(seconds * sample_rate) * channel_count)
    return output.getvalue()


def build_vocabulary_pdf():
    canvas = Canvas(io.BytesIO())
    text = canvas.beginText(72, 720)
    text.textLines("""
        le chat = the cat
        le chien = the dog
        la maison = the house
        le livre = the book
        la pomme = the apple
        la voiture = the car
    """)
    canvas.drawText(text)
    return canvas.getpdfdata()


def wait_until(get_value, timeout_seconds=20, interval_seconds=0.01):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition did not hold in {timeout_seconds} s"
        time.sleep(interval_seconds)
    return value


def run_concurrently(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
        return [future.result() for future in futures]
