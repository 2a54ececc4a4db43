import { zOwnerUpdateRequest } from '../../api/generated/zod.gen';
import { useCreateOwnerUpdate } from '../../api/interests';
import { TextSheet } from '../../components/sheets/TextSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';

export function OwnerUpdateSheet({ homeId }: { homeId: string }) {
  const createOwnerUpdateMutation = useCreateOwnerUpdate();
  const successOptions = useSheetCompletion('Update sent');
  return (
    <TextSheet
      title="Update your buyers"
      message="It goes to the buyers on your list and appears on your listing. You can send one a day."
      label="Your update"
      placeholder="Work you've finished, or a change of plan"
      schema={zOwnerUpdateRequest.shape.body}
      confirmLabel="Send update"
      mutation={createOwnerUpdateMutation}
      onSubmit={body =>
        createOwnerUpdateMutation.mutate(
          { path: { homeId }, body: { body } },
          successOptions,
        )
      }
    />
  );
}
