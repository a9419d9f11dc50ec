import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = { accent: 2500, danger: 6000 };

const CurrentToastContext = createContext(null);
const SetToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

export function useCurrentToast() {
  return use(CurrentToastContext);
}

export function useSetToast() {
  return use(SetToastContext);
}
