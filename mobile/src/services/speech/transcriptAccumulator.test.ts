import { createTranscriptAccumulator } from './transcriptAccumulator';

function accumulateResults(...results: [text: string, isFinal: boolean][]) {
  const transcript = createTranscriptAccumulator();
  results.forEach(([text, isFinal]) => transcript.addResult(text, isFinal));
  return transcript.getText();
}

it('replaces an interim result with its revision', () => {
  expect(accumulateResults(['sells', false], ['cells divide', false])).toBe('cells divide');
});

it('keeps the interim text when the final result is empty', () => {
  expect(accumulateResults(['cells divide', false], ['', true])).toBe('cells divide');
});

it('ignores a final result that is delivered twice', () => {
  expect(accumulateResults(['cells divide', true], [' cells divide', true])).toBe('cells divide');
});

it('keeps words that the speaker repeats', () => {
  expect(accumulateResults(['again', true], ['again', false], ['again', true])).toBe('again again');
});

it('keeps an utterance that the recognizer drops without a final result', () => {
  expect(accumulateResults(['plants absorb light in their leaves', false], ['Then', false])).toBe(
    'plants absorb light in their leaves Then',
  );
});
