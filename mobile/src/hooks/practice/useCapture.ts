import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { MAX_RECORDING_SECONDS } from '../../domain/practice/activeSession';
import {
  createRecording,
  findCaptureProblem,
  type CaptureProblem,
} from '../../domain/practice/capture';
import { getSubjectVocabulary } from '../../domain/topics/vocabulary';
import type { Topic } from '../../domain/types';
import { playHaptic } from '../../services/feedback/haptics';
import { discardFile } from '../../services/files/fileStore';
import { logWarning } from '../../services/logging';
import type { ActiveCapture } from '../../services/speech/speechRecorder';
import { savePracticeRecording } from '../../store/practiceActions';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';

const LIMIT_CHECK_INTERVAL_MS = 100;

export type CaptureState =
  | { phase: 'idle'; problem?: CaptureProblem; wasInterrupted?: boolean }
  | { phase: 'starting' }
  | { phase: 'capturing'; startedAtMs: number }
  | { phase: 'stopping' };

interface CaptureOptions {
  topic: Topic;
  canServerTranscribe: boolean;
  onLevel: (level: number) => void;
}

/** Runs one capture at a time, and ends it at the limit, in the background and on unmount. */
export function useCapture({ topic, canServerTranscribe, onLevel }: CaptureOptions) {
  const account = useAccount();
  const { clock, files, recorder, topics } = account.services;
  const isOnline = useIsOnline();
  const [state, setState] = useState<CaptureState>({ phase: 'idle' });
  // A promise, so that a capture can be stopped while the microphone is still opening.
  const captureRef = useRef<Promise<ActiveCapture> | null>(null);

  function handleFailure(error: unknown): void {
    logWarning('The capture failed.', error);
    captureRef.current = null;
    setState({ phase: 'idle', problem: 'failed' });
  }

  async function finishCapture(opening: Promise<ActiveCapture>, wasInterrupted: boolean) {
    const capture = await (await opening).stop();
    const problem = findCaptureProblem(capture, canServerTranscribe);
    if (problem) discardFile(files, capture.audio);
    else savePracticeRecording(account, createRecording(capture));
    playHaptic('impact');
    setState(problem ? { phase: 'idle', problem } : { phase: 'idle', wasInterrupted });
  }

  function stopCapture(wasInterrupted: boolean): void {
    const opening = captureRef.current;
    if (!opening) return;
    captureRef.current = null;
    setState({ phase: 'stopping' });
    finishCapture(opening, wasInterrupted).catch(handleFailure);
  }

  function startCapture(): void {
    if (captureRef.current) return;
    setState({ phase: 'starting' });
    // iOS mutes haptics once the microphone is open.
    playHaptic('impact');
    const opening = recorder.startCapture({
      vocabulary: getSubjectVocabulary(topic, topics.builtInTopics),
      isOnline,
      onLevel,
      onInterrupted: () => stopCapture(true),
    });
    captureRef.current = opening;
    opening.then(() => {
      if (captureRef.current === opening)
        setState({ phase: 'capturing', startedAtMs: clock.now() });
    }, handleFailure);
  }

  const stopFromEffect = useEffectEvent(stopCapture);

  useEffect(() => {
    if (state.phase !== 'capturing') return;
    const interval = setInterval(() => {
      if (clock.now() - state.startedAtMs >= MAX_RECORDING_SECONDS * 1000) stopFromEffect(false);
    }, LIMIT_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, state]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopFromEffect(true);
    });
    return () => {
      subscription.remove();
      stopFromEffect(true);
    };
  }, []);

  return { state, startCapture, stopCapture: () => stopCapture(false) };
}
