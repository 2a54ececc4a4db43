import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { z } from 'zod';

import testLogins from '../../server/dev/seed/test_logins.json';
import { createClient, type Client } from '../../src/api/generated/client';
import {
  requestCode,
  signInWithPassword,
  verifyCode,
  verifySubscription,
} from '../../src/api/generated/sdk.gen';
import type {
  CodeVerification,
  SignInResult,
  SubscriptionStatus,
} from '../../src/api/generated/types.gen';
import { zPasswordSignIn } from '../../src/api/generated/zod.gen';
import { API_URL } from './ports';

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  client: Client;
}

const THIRTY_DAYS_SECONDS = 30 * 86_400;
const devListSchema = z.object({
  items: z.array(z.object({ body: z.string() })),
});

function createApiClient(token?: string): Client {
  return createClient({ baseURL: API_URL, auth: token, throwOnError: true });
}

function createTestAccount({ token, user }: SignInResult): TestAccount {
  return {
    id: user.id,
    email: user.email,
    token,
    client: createApiClient(token),
  };
}

export async function listDevBodies(
  resource: 'mail' | 'pushes',
  params: Record<string, string>,
): Promise<string[]> {
  const response = await axios.get(`${API_URL}/dev/${resource}`, { params });
  return devListSchema.parse(response.data).items.map(item => item.body);
}

export async function readEmailedCode(email: string): Promise<string> {
  const [body = ''] = await listDevBodies('mail', { to: email });
  return z.string().parse(/\d{6}/.exec(body)?.[0]);
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function createAccount(
  displayName: string,
  fields: Partial<CodeVerification> = {},
): Promise<TestAccount> {
  const client = createApiClient();
  const email = createEmailAddress();
  await requestCode({ client, body: { email } });
  const { data } = await verifyCode({
    client,
    body: { email, code: await readEmailedCode(email), displayName, ...fields },
  });
  return createTestAccount(data);
}

export async function setSubscriptionStatus(
  { client, id }: TestAccount,
  status: SubscriptionStatus,
): Promise<void> {
  const periodEnd = Math.floor(Date.now() / 1000) + THIRTY_DAYS_SECONDS;
  await verifySubscription({
    client,
    body: { receipt: `fake:monthly:${status}:${periodEnd}:${id}` },
  });
}

export async function createSubscriber(
  displayName: string,
): Promise<TestAccount> {
  const account = await createAccount(displayName);
  await setSubscriptionStatus(account, 'active');
  return account;
}

export async function signInToDemoAccount(label: string): Promise<TestAccount> {
  const body = zPasswordSignIn.parse(
    testLogins.find(login => login.label === label),
  );
  return createTestAccount(
    (await signInWithPassword({ client: createApiClient(), body })).data,
  );
}
