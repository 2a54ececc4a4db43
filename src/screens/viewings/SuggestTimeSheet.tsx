import { useState } from 'react';

import { useCreateViewingRequest } from '../../api/viewings';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { createDefaultSlotTime, SlotTimeFields } from './SlotTimeFields';

export function SuggestTimeSheet({ homeId }: { homeId: string }) {
  const [slotTime, setSlotTime] = useState(createDefaultSlotTime);
  const creation = useCreateViewingRequest();
  const completion = useSheetCompletion('Suggestion sent');
  return (
    <ConfirmSheet
      title="Suggest a time"
      message="If the seller accepts, it's booked. They have 48 hours to reply."
      confirmLabel="Send suggestion"
      mutation={creation}
      onConfirm={() =>
        creation.mutate({ path: { homeId }, body: slotTime }, completion)
      }
    >
      <SlotTimeFields value={slotTime} onChange={setSlotTime} />
    </ConfirmSheet>
  );
}
