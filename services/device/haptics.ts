import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playTapHaptic(): void {
  // A device without a vibrator rejects, and the tap needs no feedback there.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
