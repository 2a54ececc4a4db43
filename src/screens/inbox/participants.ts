import type {
  Participant,
  ParticipantRole,
  Thread,
} from '../../api/generated/types.gen';
import { joinDetails } from '../../utils/text';

export const ROLE_LABELS: Record<ParticipantRole, string> = {
  buyer: 'Buyer',
  owner: 'Owner',
  agent: 'Agent',
};

/** Returns the other side of a thread: the buyer for a seller, or the sellers for a buyer, agent first. */
export function listCounterparts(
  thread: Thread,
  accountId: string,
): Participant[] {
  const others = thread.participants.filter(
    ({ userId }) => userId !== accountId,
  );
  const buyers = others.filter(({ role }) => role === 'buyer');
  return buyers.length > 0
    ? buyers
    : others.sort((first, second) => first.role.localeCompare(second.role));
}

export function describeParticipant({ role, user }: Participant): string {
  return joinDetails(user.displayName, role === 'agent' && user.agencyName);
}
