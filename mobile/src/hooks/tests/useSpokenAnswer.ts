import { useEffect, useRef, useState } from 'react';
import { playHaptic } from '../../services/feedback/haptics';
import { logWarning } from '../../services/logging';
import type { AnswerListening } from '../../services/speech/answerRecognizer';
import { useServices } from '../useApp';

type SpeechStatus = 'idle' | 'listening' | 'nothingHeard' | 'speechFailed';

/** A transcript that arrives after unmounting is dropped, so it cannot answer the next item. */
export function useSpokenAnswer(language: string, onAnswer: (text: string) => void) {
  const { answerRecognizer } = useServices();
  const listeningRef = useRef<AnswerListening | null>(null);
  const [status, setStatus] = useState<SpeechStatus>('idle');
  const [partialText, setPartialText] = useState('');

  useEffect(
    () => () => {
      listeningRef.current?.stop();
      listeningRef.current = null;
    },
    [],
  );

  async function recognizeAnswer(): Promise<void> {
    setPartialText('');
    setStatus('listening');
    try {
      const listening = answerRecognizer.startListening(language, setPartialText);
      listeningRef.current = listening;
      const text = (await listening.transcript).trim();
      if (listeningRef.current !== listening) return;
      setStatus(text ? 'idle' : 'nothingHeard');
      if (text) onAnswer(text);
    } catch (error) {
      logWarning(`Recognizing an answer in language "${language}" failed.`, error);
      setStatus('speechFailed');
    } finally {
      listeningRef.current = null;
    }
  }

  function toggleListening(): void {
    playHaptic('tick');
    if (listeningRef.current) listeningRef.current.stop();
    else void recognizeAnswer();
  }

  return { isAvailable: answerRecognizer.isAvailable(), status, partialText, toggleListening };
}
