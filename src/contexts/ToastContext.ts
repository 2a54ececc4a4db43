import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toasts {
  showSuccess: (message: string) => void;
  showFailure: (message: string) => void;
  /** Shows the user's words for a request's error. */
  showError: (error: unknown) => void;
}

export const ToastContext = createContext<Toasts | null>(null);

export function useToasts(): Toasts {
  return useRequiredContext(ToastContext, 'ToastHost');
}
