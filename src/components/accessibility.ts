import { useEffect } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** iOS maps no trait to the `tab` role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Speaks `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
