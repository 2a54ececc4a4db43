import type { ViewingRequest } from '../../api/generated/types.gen';
import {
  useAcceptViewingRequest,
  useDeclineViewingRequest,
} from '../../api/viewings';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { Text } from '../../components/Text';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { describeBuyer } from '../../utils/buyerText';
import { formatDateTime } from '../../utils/dates';
import { getFirstName } from '../../utils/text';

function DeclineSheet({ requestId }: { requestId: string }) {
  const mutation = useDeclineViewingRequest();
  const successOptions = useSheetCompletion('Suggestion declined');
  return (
    <ConfirmSheet
      isDestructive
      title="Decline this time?"
      message="The buyer is told, and can book or suggest another."
      confirmLabel="Decline"
      mutation={mutation}
      onConfirm={() => mutation.mutate({ path: { requestId } }, successOptions)}
    />
  );
}

export function ViewingRequestCard({ request }: { request: ViewingRequest }) {
  const { showError, showSuccess } = useToasts();
  const acceptViewingRequestMutation = useAcceptViewingRequest();
  const { openSheet } = useSheets();
  const path = { requestId: request.id };
  return (
    <Section>
      <Row gap="md">
        <Avatar name={request.buyer.displayName} />
        <Stack grow>
          <Text variant="bodyStrong">
            {getFirstName(request.buyer.displayName)} suggests{' '}
            {formatDateTime(request.startsAt)}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeBuyer(request.buyer)}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Button
          grow
          isCompact
          tone="secondary"
          label="Decline"
          onPress={() => openSheet(<DeclineSheet requestId={request.id} />)}
        />
        <Button
          grow
          isCompact
          label="Accept"
          isLoading={acceptViewingRequestMutation.isPending}
          onPress={() =>
            acceptViewingRequestMutation.mutate(
              { path },
              {
                onSuccess: () => showSuccess('Viewing booked'),
                onError: showError,
              },
            )
          }
        />
      </Row>
    </Section>
  );
}
