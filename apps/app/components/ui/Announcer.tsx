import { useEffect } from 'react';
import { AccessibilityInfo, Platform, Text } from 'react-native';

interface AnnouncerProps {
  message: string;
  /** A new id announces the same `message` again. */
  messageId?: string;
}

/** Has a screen reader say `message` once. Browsers have no call for it, so they get a live region. */
export function Announcer({ message, messageId }: AnnouncerProps) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, messageId]);
  return (
    Platform.OS === 'web' && (
      <Text aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
        {message}
      </Text>
    )
  );
}
