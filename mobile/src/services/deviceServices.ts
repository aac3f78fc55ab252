import { Appearance, Linking } from 'react-native';
import { createHouseAds } from './ads/houseAds';
import { unavailableBilling } from './billing/unavailableBilling';
import type { Clock } from './clock/clock';
import { deviceFileSharer } from './files/deviceFileSharer';
import { deviceFileStore } from './files/deviceFileStore';
import { createDeviceNotesPicker } from './imports/deviceNotesPicker';
import { deviceTextRecognizer } from './imports/deviceTextRecognizer';
import { createPortableServices } from './portableServices';
import { createDevicePush } from './push/devicePush';
import { deviceAnswerRecognizer } from './speech/deviceAnswerRecognizer';
import { restorePlaybackMode } from './speech/deviceAudioSession';
import { createDeviceSpeechRecorder } from './speech/deviceSpeechRecorder';
import { secureTokenStorage } from './storage/secureTokenStorage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string, clock: Clock): Omit<Services, 'TimePicker'> {
  const portableServices = createPortableServices(apiUrl);
  const { createId, random } = portableServices;
  const files = deviceFileStore;
  void restorePlaybackMode();
  return {
    ...portableServices,
    clock,
    files,
    fileSharer: deviceFileSharer,
    tokenStorage: secureTokenStorage,
    recorder: createDeviceSpeechRecorder({ clock, files, createId }),
    answerRecognizer: deviceAnswerRecognizer,
    notesPicker: createDeviceNotesPicker({ files, createId }),
    textRecognizer: deviceTextRecognizer,
    billing: unavailableBilling,
    ads: createHouseAds(random),
    push: createDevicePush({ clock }),
    openSystemSettings: () => Linking.openSettings(),
    setColorScheme: Appearance.setColorScheme,
  };
}
