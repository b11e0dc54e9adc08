import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Resolves when sound may start. */
export function prepareAudio(): Promise<void> {
  return setAudioModeAsync({
    // iOS has a silent switch to respect. On Android, false would also silence vibrate mode.
    playsInSilentMode: Platform.OS === 'android',
    // Only this mode is told about calls on Android.
    interruptionMode: 'doNotMix',
  });
}
