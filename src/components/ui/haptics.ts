import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays the light tap that confirms a save or a copy. */
export function playHaptic(): void {
  // A device without a vibration motor rejects the call, and the action has succeeded regardless.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
