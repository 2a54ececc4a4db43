import type { Slot } from '../../api/generated/types.gen';
import { zCancellationRequest } from '../../api/generated/zod.gen';
import { useCancelViewing } from '../../api/viewings';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { useAccount } from '../../contexts/AccountContext';
import { formatDateTime } from '../../utils/dates';

const reasonSchema = zCancellationRequest.shape.reason.unwrap();

export function CancelViewingSheet({ slot }: { slot: Slot }) {
  const isBuyer = useAccount().id === slot.bookedBy;
  const cancelViewingMutation = useCancelViewing();
  const successOptions = useSheetCompletion('Viewing cancelled');
  const consequence = isBuyer
    ? 'The seller is told, and someone else can book the time.'
    : 'The buyer is told why, and the time is removed.';
  return (
    <TextSheet
      isDestructive
      title="Cancel this viewing?"
      message={`${formatDateTime(slot.startsAt)}. ${consequence}`}
      label={isBuyer ? 'Reason (optional)' : 'Reason'}
      schema={isBuyer ? reasonSchema : reasonSchema.min(1)}
      confirmLabel="Cancel viewing"
      cancelLabel="Keep it"
      mutation={cancelViewingMutation}
      onSubmit={reason =>
        cancelViewingMutation.mutate(
          { path: { slotId: slot.id }, body: { reason } },
          successOptions,
        )
      }
    />
  );
}
