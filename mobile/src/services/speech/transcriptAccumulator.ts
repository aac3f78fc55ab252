/** An interim result that shrinks from this many words to one or two is a new utterance. */
const MIN_UTTERANCE_WORD_COUNT = 6;

export interface TranscriptAccumulator {
  addResult(text: string, isFinal: boolean): void;
  /** Keeps the pending interim result, so that the next result cannot replace it. */
  commitInterim(): void;
  getText(): string;
}

/** Before iOS 18, on-device recognition drops its text after a pause without a final result. */
function isNewUtterance(previous: string, next: string): boolean {
  return previous.split(' ').length >= MIN_UTTERANCE_WORD_COUNT && next.split(' ').length <= 2;
}

/** The transcript is every final result followed by the last interim one. */
export function createTranscriptAccumulator(): TranscriptAccumulator {
  const utterances: string[] = [];
  let interim = '';

  function commitInterim(): void {
    if (interim) utterances.push(interim);
    interim = '';
  }

  return {
    addResult(rawText, isFinal) {
      const text = rawText.trim();
      const isRepeatedFinal = isFinal && !interim && text === utterances.at(-1);
      if (isRepeatedFinal) return;
      if (isNewUtterance(interim, text)) commitInterim();
      if (text) interim = text;
      if (isFinal) commitInterim();
    },
    commitInterim,
    getText: () => [...utterances, interim].join(' ').trim(),
  };
}
