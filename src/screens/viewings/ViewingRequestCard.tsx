import type { ViewingRequest } from '../../api/generated/types.gen';
import {
  useAcceptViewingRequest,
  useDeclineViewingRequest,
} from '../../api/viewings';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useToasts } from '../../contexts/ToastContext';
import { describeBuyer } from '../../utils/buyerText';
import { formatDateTime } from '../../utils/dates';
import { getFirstName } from '../../utils/text';

export function ViewingRequestCard({ request }: { request: ViewingRequest }) {
  const { showError, showSuccess } = useToasts();
  const acceptance = useAcceptViewingRequest();
  const refusal = useDeclineViewingRequest();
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
      <Row>
        <Button
          grow
          isCompact
          tone="secondary"
          label="Decline"
          isLoading={refusal.isPending}
          onPress={() => refusal.mutate({ path }, { onError: showError })}
        />
        <Button
          grow
          isCompact
          label="Accept"
          isLoading={acceptance.isPending}
          onPress={() =>
            acceptance.mutate(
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
