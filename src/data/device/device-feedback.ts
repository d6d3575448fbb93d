import { randomUUID } from 'expo-crypto';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

export function playHaptic(): void {
  // On Android, `impactAsync` needs the VIBRATE permission, and most other types need Android 11.
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  playback.catch(console.warn);
}

/** Each caller holds its own tag. Android rejects both calls once its activity has been destroyed. */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => {
    deactivateKeepAwake(tag).catch(console.warn);
  };
}
