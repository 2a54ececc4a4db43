import { useState } from 'react';

import { useCreateViewingRequest } from '../../api/viewings';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { createDefaultSlotTime, SlotTimeFields } from './SlotTimeFields';

export function SuggestTimeSheet({ homeId }: { homeId: string }) {
  const [slotTime, setSlotTime] = useState(createDefaultSlotTime);
  const createViewingRequestMutation = useCreateViewingRequest();
  const successOptions = useSheetCompletion('Suggestion sent');
  return (
    <ConfirmSheet
      title="Suggest a time"
      message="If the seller accepts, it's booked. They have 48 hours to reply."
      confirmLabel="Send suggestion"
      mutation={createViewingRequestMutation}
      onConfirm={() =>
        createViewingRequestMutation.mutate(
          { path: { homeId }, body: slotTime },
          successOptions,
        )
      }
    >
      <SlotTimeFields value={slotTime} onChange={setSlotTime} />
    </ConfirmSheet>
  );
}
