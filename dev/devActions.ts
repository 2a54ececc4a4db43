import { focusManager } from '@tanstack/react-query';
import axios from 'axios';
import { z } from 'zod';

import testLogins from '../server/dev/seed/test_logins.json';
import { zSignInResult } from '../src/api/generated/zod.gen';
import { deleteAccountData } from '../src/services/AccountStorage';
import type { Services } from '../src/services/services';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';

export interface DevAction {
  group: string;
  label: string;
  /** Returns a message for the developer. */
  runAction: () => string | Promise<string>;
}

type DevServices = Services & { billing: FakeBilling; push: FakePush };

const BILLING_OUTCOMES = [
  'purchased',
  'pending',
  'abandoned',
  'failure',
] as const;
const BILLING_STATUSES = ['active', 'past_due', 'cancelled', 'none'] as const;
const BILLING_DELAYS_MS = [0, 3000];
const mailSchema = z.object({
  items: z.array(
    z.object({ to: z.string(), subject: z.string(), body: z.string() }),
  ),
});

async function readLastCode(apiUrl: string): Promise<string> {
  const { items } = mailSchema.parse(
    (await axios.get(`${apiUrl}/dev/mail`)).data,
  );
  const mail = items.find(({ subject }) => subject.includes('code'));
  return mail
    ? `${mail.to}: ${/\d{6}/.exec(mail.body)?.[0] ?? mail.body}`
    : 'No code has been sent.';
}

export function createDevActions(
  { apiUrl, billing, push, storage, tokenStore }: DevServices,
  restartApp: () => void,
): DevAction[] {
  async function switchAccount(email: string, password: string) {
    const { token } = zSignInResult.parse(
      (await axios.post(`${apiUrl}/auth/password`, { email, password })).data,
    );
    await tokenStore.writeToken(token);
    await deleteAccountData(storage);
    restartApp();
    return `Signed in as ${email}`;
  }

  function configureBilling(
    group: string,
    label: string,
    settings: Partial<FakeBilling>,
  ): DevAction {
    return {
      group,
      label,
      runAction() {
        Object.assign(billing, settings);
        // A return to the foreground makes the app read the store's status.
        focusManager.onFocus();
        return `${group}: ${label}`;
      },
    };
  }

  return [
    ...testLogins.map(({ label, email, password }) => ({
      group: 'Sign in as',
      label,
      runAction: () => switchAccount(email, password),
    })),
    {
      group: 'Mail',
      label: 'Show the last code',
      runAction: () => readLastCode(apiUrl),
    },
    ...BILLING_OUTCOMES.map(outcome =>
      configureBilling('Next purchase', outcome, { outcome }),
    ),
    ...BILLING_STATUSES.map(status =>
      configureBilling('Store status', status, { status }),
    ),
    ...BILLING_DELAYS_MS.map(delayMs =>
      configureBilling('Store delay', `${delayMs} ms`, { delayMs }),
    ),
    {
      group: 'Push',
      label: 'Send "now for sale"',
      runAction() {
        push.triggerForSaleMessage();
        return 'Push sent';
      },
    },
  ];
}
