import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Announces `message` when it appears or changes on the focused screen. VoiceOver and TalkBack do
 * not announce the `alert` and `status` roles, and iOS has no live regions.
 */
export function useAnnouncement(message: string | false | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused) announceMessage(message);
  }, [message, navigation]);
}
