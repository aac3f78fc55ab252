import { MIN_STUDY_SECONDS } from '../src/domain/practice/activeSession';
import type { Account } from '../src/store/account';
import {
  finishPracticeStudy,
  savePracticeRecording,
  startPractice,
  submitPractice,
} from '../src/store/practiceActions';
import { buildTopic, buildTranscript } from './factories';
import type { TestDevice } from './testDevice';

export const PASSING_TRANSCRIPT = buildTranscript('antibodies pathogen booster');

export function arrangeRecordingState(account: Account, device: TestDevice): void {
  startPractice(account, buildTopic(), false);
  device.services.clock.advance(MIN_STUDY_SECONDS * 1000);
  finishPracticeStudy(account);
}

/** Leaves a session that is ready to submit, with its audio in the file store. */
export function arrangeRecordedState(
  account: Account,
  device: TestDevice,
  transcript: string | null = PASSING_TRANSCRIPT,
): void {
  const audio = { name: `${device.services.createId()}.wav`, mimeType: 'audio/wav' };
  device.services.files.bytesByName.set(audio.name, new ArrayBuffer(4));
  arrangeRecordingState(account, device);
  savePracticeRecording(account, { transcript, audio, durationSec: 40, longPauseCount: 1 });
}

export async function submitExplanation(
  account: Account,
  device: TestDevice,
  transcript?: string | null,
): Promise<string> {
  arrangeRecordedState(account, device, transcript);
  return (await submitPractice(account))!;
}
