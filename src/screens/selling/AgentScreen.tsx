import { z } from 'zod';

import { useHomeInvites, useInviteAgent } from '../../api/agents';
import { getErrorMessage } from '../../api/errors';
import type { AgentInvite, InviteStatus } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { EmailField } from '../../components/forms/TextField';
import { Row } from '../../components/Layout';
import { MessageButton } from '../../components/people/MessageButton';
import { PersonRow } from '../../components/people/PersonRow';
import { Pill } from '../../components/Pill';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { emailSchema, useSchemaForm } from '../../utils/validation';
import { INVITE_ACTION_TEXTS, InviteActionSheet } from './InviteActionSheet';

const formSchema = z.object({ email: emailSchema });

const INVITE_STATES: Record<InviteStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Awaiting reply', tone: 'warning' },
  accepted: { label: 'Representing', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  revoked: { label: 'Revoked', tone: 'neutral' },
  resigned: { label: 'Resigned', tone: 'neutral' },
};

function InviteDetails({ invite }: { invite: AgentInvite }) {
  const { openSheet } = useSheets();
  const isAgent = useAccount().id === invite.agentId;
  const endAction = invite.allowedActions.find(
    action => action === 'revoke' || action === 'resign',
  );
  return (
    <Section
      title={isAgent ? 'Your client' : 'Your agent'}
      trailing={<Pill {...INVITE_STATES[invite.status]} />}
    >
      <PersonRow
        person={isAgent ? invite.owner : invite.agent}
        subtitle={joinDetails(
          !isAgent && invite.agent.agencyName,
          `Invited ${formatDate(invite.createdAt)}`,
        )}
      />
      {endAction && (
        <Row wrap>
          <Button
            grow
            tone="error"
            label={INVITE_ACTION_TEXTS[endAction].confirmLabel}
            onPress={() =>
              openSheet(
                <InviteActionSheet inviteId={invite.id} action={endAction} />,
              )
            }
          />
          {invite.status === 'accepted' && (
            <MessageButton homeId={invite.homeId} label="Message" />
          )}
        </Row>
      )}
    </Section>
  );
}

function InviteForm({ homeId }: { homeId: string }) {
  const { showSuccess } = useToasts();
  const form = useSchemaForm(formSchema, { email: '' });
  const inviteAgentMutation = useInviteAgent();
  const submitForm = form.handleSubmit(body =>
    inviteAgentMutation.mutate(
      { path: { homeId }, body },
      { onSuccess: () => showSuccess('Invitation sent') },
    ),
  );
  return (
    <Section title="Want a hand with the sale?">
      <Text color="textMuted">
        An agent can edit the listing, run viewings and answer offers. You keep
        full control. Fees are agreed between you, outside the app.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="Agent's e-mail address"
        hint="The one they use for their Fanlight agent account."
        component={EmailField}
        error={
          inviteAgentMutation.error
            ? getErrorMessage(inviteAgentMutation.error)
            : undefined
        }
      />
      <Button
        label="Invite agent"
        isLoading={inviteAgentMutation.isPending}
        onPress={() => void submitForm()}
      />
    </Section>
  );
}

export function AgentScreen({ route }: ScreenProps<'Agent'>) {
  const { homeId } = route.params;
  const home = useHome(homeId).data;
  const invitesQuery = useHomeInvites(homeId);
  return (
    <Screen>
      <Header title="Agent" subtitle={home?.addressLine} />
      <QueryContent query={invitesQuery}>
        {({ items: [latestInvite] }) => (
          <ScrollBody query={invitesQuery}>
            {latestInvite && <InviteDetails invite={latestInvite} />}
            {!latestInvite?.allowedActions.length && (
              <InviteForm homeId={homeId} />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
