import { useInviteAction } from '../../api/agents';
import type { AgentInvite } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToasts } from '../../contexts/ToastContext';
import { getHomeTitle } from '../../utils/homeText';

export function PendingInviteCard({ invite }: { invite: AgentInvite }) {
  const { showError } = useToasts();
  const acceptance = useInviteAction('accept');
  const refusal = useInviteAction('decline');
  const request = { path: { inviteId: invite.id } };
  return (
    <Section>
      <ListRow
        leading={<HomeThumbnail home={invite.home} />}
        title={`${invite.owner.displayName} wants you as their agent`}
        subtitle={
          invite.home.cardType === 'unlisted'
            ? "A home that isn't listed yet"
            : getHomeTitle(invite.home)
        }
      />
      <Row>
        <Button
          grow
          isCompact
          tone="secondary"
          label="Decline"
          isLoading={refusal.isPending}
          onPress={() => refusal.mutate(request, { onError: showError })}
        />
        <Button
          grow
          isCompact
          label="Accept"
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(request, { onError: showError })}
        />
      </Row>
    </Section>
  );
}
