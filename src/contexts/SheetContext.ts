import { createContext, type ReactElement, type RefObject } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Sheets {
  /** Shows `sheet`, in place of any sheet that is open. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
  /** iOS cannot present a picker or a screen until the sheet has gone. */
  runAfterClosing: (action: () => void) => void;
  /** Set by the open sheet, to handle a backdrop tap or Android's back button. */
  dismissHandlerRef: RefObject<(() => void) | null>;
}

export const SheetContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  return useRequiredContext(SheetContext, 'SheetHost');
}
