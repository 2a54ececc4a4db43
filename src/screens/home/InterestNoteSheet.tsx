import { zInterestRequest } from '../../api/generated/zod.gen';
import { useRegisterInterest } from '../../api/interests';
import { BuyingPositionFields } from '../../components/people/BuyingPositionFields';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';

export function InterestNoteSheet({
  homeId,
  note,
}: {
  homeId: string;
  note: string;
}) {
  const registerInterestMutation = useRegisterInterest();
  const successOptions = useSheetCompletion('Your note is with the owner');
  return (
    <TextSheet
      title="You're on the owner's list"
      message="You'll hear the moment it goes on sale. Tell them a little more if you like."
      label="Note for the owner (optional)"
      placeholder="Why this home, and when you could move"
      initialText={note}
      schema={zInterestRequest.shape.note.unwrap()}
      confirmLabel="Save note"
      cancelLabel="Not now"
      mutation={registerInterestMutation}
      onSubmit={text =>
        registerInterestMutation.mutate(
          { path: { homeId }, body: { note: text } },
          successOptions,
        )
      }
    >
      <BuyingPositionFields />
    </TextSheet>
  );
}
