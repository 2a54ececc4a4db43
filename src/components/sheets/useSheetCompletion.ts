import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';

/** Returns `mutate` options that close the sheet and confirm the outcome. */
export function useSheetCompletion(message: string) {
  const { closeSheet } = useSheets();
  const { showSuccess } = useToasts();
  return {
    onSuccess: () => {
      closeSheet();
      showSuccess(message);
    },
  };
}
