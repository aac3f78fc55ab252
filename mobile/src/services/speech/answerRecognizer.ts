export interface AnswerListening {
  /** Resolves to the words heard, empty if none, when the speaker stops or `stop` is called. */
  transcript: Promise<string>;
  stop(): void;
}

/** Recognizes one short spoken answer. It keeps no audio. */
export interface AnswerRecognizer {
  isAvailable(): boolean;
  /** `language` is a BCP 47 tag. `transcript` rejects when recognition fails. */
  startListening(language: string, onPartialTranscript: (text: string) => void): AnswerListening;
}
