import type { PropsWithChildren } from 'react';

import type { MutationState } from '../../api/useApiMutation';
import { useSheets } from '../../contexts/SheetContext';
import { Button } from '../Button';
import { Row } from '../Layout';
import { ErrorNotice } from '../Notice';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDirty?: boolean;
  mutation: MutationState;
  onConfirm: () => void;
  /** Aborts the request. Without it, Cancel is disabled while the request is in flight. */
  onAbort?: () => void;
}

/** A decision with paired buttons, which shows its request's progress and error. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  mutation,
  onConfirm,
  onAbort,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>) {
  const { closeSheet } = useSheets();
  return (
    <Sheet
      {...sheetProps}
      isBusy={mutation.isPending}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Row wrap>
            <Button
              tone="secondary"
              label={cancelLabel}
              isDisabled={mutation.isPending && !onAbort}
              onPress={() => {
                onAbort?.();
                closeSheet();
              }}
            />
            <Button
              grow
              tone={isDestructive ? 'error' : 'primary'}
              label={confirmLabel}
              isLoading={mutation.isPending}
              onPress={onConfirm}
            />
          </Row>
        </>
      }
    />
  );
}
