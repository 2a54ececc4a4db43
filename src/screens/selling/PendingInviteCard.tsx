import type { AgentInvite, InviteAction } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useSheets } from '../../contexts/SheetContext';
import { getHomeTitle } from '../../utils/homeText';
import { InviteActionSheet } from './InviteActionSheet';

export function PendingInviteCard({ invite }: { invite: AgentInvite }) {
  const { openSheet } = useSheets();
  const confirmAction = (action: InviteAction) =>
    openSheet(<InviteActionSheet inviteId={invite.id} action={action} />);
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
      <Row wrap>
        <Button
          grow
          isCompact
          tone="secondary"
          label="Decline"
          onPress={() => confirmAction('decline')}
        />
        <Button
          grow
          isCompact
          label="Accept"
          onPress={() => confirmAction('accept')}
        />
      </Row>
    </Section>
  );
}
