import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak each new `text`. Live regions would do so on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
