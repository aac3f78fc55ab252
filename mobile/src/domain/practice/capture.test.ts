import { createRecording, findCaptureProblem, type Capture } from './capture';

function buildLevels(...levels: number[]) {
  return levels.map((level, index) => ({ offsetMs: index * 100, level }));
}

function buildCapture(overrides: Partial<Capture> = {}): Capture {
  return {
    transcript: 'cells divide',
    audio: { name: 'capture.wav', mimeType: 'audio/wav' },
    durationSec: 10,
    levels: buildLevels(0.1, 0.8, 0.1),
    ...overrides,
  };
}

test.each<[string, Partial<Capture>, string | null]>([
  ['10 s of words', {}, null],
  ['9.9 s of words', { durationSec: 9.9 }, 'tooShort'],
  ['only fillers', { transcript: 'um uh' }, 'noWords'],
  ['speech without a transcript', { transcript: null }, null],
  ['silence without a transcript', { transcript: null, levels: buildLevels(0.1, 0.1) }, 'noWords'],
  ['neither a transcript nor audio', { transcript: null, audio: null }, 'failed'],
])('finds the problem of a capture with %s', (_, overrides, expected) => {
  expect(findCaptureProblem(buildCapture(overrides), true)).toBe(expected);
});

test('a capture without a transcript fails when the server cannot transcribe', () => {
  expect(findCaptureProblem(buildCapture({ transcript: null }), false)).toBe('failed');
});

test('limits the duration of a recording to 60 s', () => {
  expect(createRecording(buildCapture({ durationSec: 60.4 })).durationSec).toBe(60);
});
