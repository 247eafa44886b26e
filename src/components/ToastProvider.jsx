import { createContext, useContext, useMemo, useState } from 'react';

import { Toast } from './overlay/Toast';

const ToastContext = createContext(null);

/** Provides `useToast`. Render it around `DialogProvider`, so that sheets and dialogs can show toasts. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const toasts = useMemo(
    () => ({
      showToast: (props) => setToast((previousToast) => ({ key: (previousToast?.key ?? 0) + 1, props })),
      hideToast: () => setToast(null),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast key={toast.key} {...toast.props} onClose={toasts.hideToast} />}
    </ToastContext>
  );
}

/**
 * Returns stable functions. A new toast replaces the current one.
 * @returns {{
 *   showToast: (options: { message: string, actionLabel?: string, onAction?: () => void }) => void,
 *   hideToast: () => void,
 * }}
 */
export function useToast() {
  return useContext(ToastContext);
}
