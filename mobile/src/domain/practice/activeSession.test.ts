import { buildSession, buildTopic, buildTranscript, NOW_MS } from '../../../test/factories';
import {
  addRecording,
  finishStudy,
  getStudiedSeconds,
  resumeFailedSession,
  startSession,
  type Recording,
} from './activeSession';
import { submitSession } from './submission';

const studying = startSession('id', buildTopic(), false, NOW_MS);
const recordingState = finishStudy(studying, NOW_MS + 300_000);

function buildRecording(transcript: string | null): Recording {
  return { transcript, audio: null, durationSec: 30, longPauseCount: 0 };
}

test('cannot finish studying before five minutes', () => {
  expect(finishStudy(studying, NOW_MS + 299_999).state).toBe('studying');
});

test('can finish studying at five minutes', () => {
  expect(recordingState).toMatchObject({ state: 'recording', studySeconds: 300 });
});

test('a review can finish studying at once', () => {
  expect(finishStudy({ ...studying, isReview: true }, NOW_MS).state).toBe('recording');
});

test.each([
  ['was set back', -60_000, 0],
  ['is past the end', 3_600_000, 900],
])('limits the study time when the clock %s', (_, offsetMs, expectedSeconds) => {
  expect(getStudiedSeconds(studying, NOW_MS + offsetMs)).toBe(expectedSeconds);
});

test('ignores a fourth recording', () => {
  const recordings = ['one', 'two', 'three', 'four'].map(buildRecording);

  const session = recordings.reduce(addRecording, recordingState);

  expect(session.recording?.transcript).toBe('three');
});

test.each([
  ['antibody', 'scored'],
  ['um', 'failed'],
  [null, 'submitted'],
])('submitting the transcript %j gives the state %s', (transcript, expectedState) => {
  expect(submitSession(recordingState, buildRecording(transcript), NOW_MS, 'UTC').state).toBe(
    expectedState,
  );
});

test.each([
  ['antibody pathogen', false],
  ['antibody pathogen booster', true],
])('with the keywords "%s" of five, isPassed is %s', (terms, expected) => {
  const recording = buildRecording(buildTranscript(terms));

  expect(submitSession(recordingState, recording, NOW_MS, 'UTC').isPassed).toBe(expected);
});

test('dates a submitted session in the given time zone', () => {
  const session = submitSession(recordingState, buildRecording('a'), NOW_MS, 'Pacific/Auckland');

  expect(session.localDate).toBe('2027-01-16');
});

test('dates a session that spans midnight by its submission', () => {
  const submittedAtMs = Date.parse('2027-01-16T00:01:00Z');

  const session = submitSession(recordingState, buildRecording('a'), submittedAtMs, 'UTC');

  expect(session.localDate).toBe('2027-01-16');
});

test('a failed session resumes at recording, with the failed attempt refunded', () => {
  const failed = buildSession({ state: 'failed', attempts: 3 });

  expect(resumeFailedSession('id', buildTopic(), failed)).toMatchObject({
    state: 'recording',
    recordingCount: 2,
  });
});
