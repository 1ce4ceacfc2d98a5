import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` to VoiceOver. iOS has no live regions, so `aria-live` reaches only Android. */
export function useErrorAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
