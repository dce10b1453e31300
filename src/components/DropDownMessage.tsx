import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DropDownMessageCard, type DropDownMessage } from './DropDownMessageCard';

const DISPLAY_DURATIONS_MS: Record<DropDownMessage['kind'], number> = {
  success: 3000,
  info: 5000,
  error: 8000,
};

type ShowMessage = (message: DropDownMessage) => void;

const ShowMessageContext = createContext<ShowMessage | null>(null);

/** Displays one message at a time over its children. A new message replaces the current one. */
export function DropDownMessageProvider({ children }: { children: ReactNode }) {
  const [currentMessage, setCurrentMessage] = useState<DropDownMessage | null>(null);

  useEffect(() => {
    if (!currentMessage) return;
    const { kind, title, message } = currentMessage;
    AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
    const timer = setTimeout(() => setCurrentMessage(null), DISPLAY_DURATIONS_MS[kind]);
    return () => clearTimeout(timer);
  }, [currentMessage]);

  return (
    <ShowMessageContext value={setCurrentMessage}>
      {children}
      {currentMessage && (
        <DropDownMessageCard {...currentMessage} onDismiss={() => setCurrentMessage(null)} />
      )}
    </ShowMessageContext>
  );
}

export function useDropDownMessage(): ShowMessage {
  const showMessage = useContext(ShowMessageContext);
  if (!showMessage) {
    throw new Error('useDropDownMessage requires a DropDownMessageProvider ancestor');
  }
  return showMessage;
}
