import { useRef, useState } from 'react';
import { logWarning } from '../../services/logging';
import {
  canRecognizeSpeech,
  type PermissionStatus,
  type TranscriptionSupport,
} from '../../services/speech/speechRecorder';
import { useIsOnline, useServerConfig, useServices } from '../useApp';
import { useForeground } from '../useForeground';

export type RecorderBlocker = 'denied' | 'offline' | 'unsupported';

interface RecorderStatus {
  permission: PermissionStatus;
  support: TranscriptionSupport;
}

/** Checks again on each return to the app, since the user may have changed a system setting. */
export function useRecorderAvailability() {
  const { recorder } = useServices();
  const isOnline = useIsOnline();
  const canServerTranscribe = useServerConfig()?.isTranscriptionAvailable ?? false;
  const [status, setStatus] = useState<RecorderStatus | null>(null);
  // Android returns to the foreground when its dialog closes, which must not open another.
  const hasRequestedRef = useRef(false);

  async function refreshStatus(): Promise<void> {
    const currentPermission = await recorder.getPermission();
    const shouldRequest = currentPermission === 'undetermined' && !hasRequestedRef.current;
    hasRequestedRef.current ||= shouldRequest;
    const permission = shouldRequest ? await recorder.requestPermission() : currentPermission;
    setStatus({ permission, support: await recorder.getTranscriptionSupport() });
  }

  useForeground(() => {
    refreshStatus().catch((error: unknown) => {
      logWarning('The recorder status is unavailable.', error);
      setStatus({ permission: 'granted', support: 'none' });
    });
  });

  const canPhoneTranscribe = status !== null && canRecognizeSpeech(status.support, isOnline);

  function findBlocker(): RecorderBlocker | null {
    if (!status) return null;
    if (status.permission !== 'granted') return 'denied';
    if (canPhoneTranscribe || canServerTranscribe) return null;
    return status.support === 'none' ? 'unsupported' : 'offline';
  }

  return {
    isChecked: status !== null,
    blocker: findBlocker(),
    canServerTranscribe,
    needsServerTranscription: status !== null && !canPhoneTranscribe,
  };
}
