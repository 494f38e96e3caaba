import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const play = (effect: () => Promise<void>) => (): void => {
  if (Platform.OS === 'web') return;
  // A phone that cannot vibrate must not fail the action that asked for it.
  effect().catch(() => undefined);
};

/** Touch feedback, named by what it means. */
export const haptics = {
  select: play(() => Haptics.selectionAsync()),
  success: play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refusal: play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
