import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` while its screen is in view. iOS ignores `aria-live`. */
export function useAnnouncement(text: string): void {
  useFocusEffect(useCallback(() => AccessibilityInfo.announceForAccessibility(text), [text]));
}
