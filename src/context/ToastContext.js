import { createContext, useCallback, useContext, useState } from "react";
import { ToastHost } from "../components/common/Toast";

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, options) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, ...options }));
  }, []);

  // The action of a toast may already have shown the next one, which must stay.
  const dismissToast = () => setToast((current) => (current === toast ? null : current));

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastHost toast={toast} onDismiss={dismissToast} />
    </ToastContext>
  );
}

/** Returns `showToast(message, { actionLabel, onAction })`. */
export function useToast() {
  return useContext(ToastContext);
}
