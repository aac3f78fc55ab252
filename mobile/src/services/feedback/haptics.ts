import * as Haptics from 'expo-haptics';
import { logWarning } from '../logging';

const PLAY_BY_CUE = {
  tick: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(cue: keyof typeof PLAY_BY_CUE): void {
  PLAY_BY_CUE[cue]().catch((error: unknown) => logWarning(`Haptic cue "${cue}" failed.`, error));
}
