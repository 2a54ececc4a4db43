import { readFileSync } from 'node:fs';

import axios from 'axios';
import { customAlphabet } from 'nanoid/non-secure';

import {
  acceptInvite,
  bookSlot,
  createHome,
  createOffer,
  createSlot,
  inviteAgent,
  setHomeStatus,
  uploadPhoto,
} from '../../src/api/generated/sdk.gen';
import type {
  HomeCreation,
  HomeStatus,
} from '../../src/api/generated/types.gen';
import { getDateFromToday } from '../../src/utils/dates';
import { createAccount, type TestAccount } from './accounts';
import { API_URL } from './ports';

export interface TestListing {
  owner: TestAccount;
  homeId: string;
  /** Unique by default, so that a search for it finds only this home. */
  town: string;
}

const createTownSuffix = customAlphabet('abcdefghijklmnopqrstuvwxyz', 8);

export function createTownName(): string {
  return `Upper ${createTownSuffix()}`;
}

export function getDemoImagePath(name: string): string {
  return `server/dev/seed/images/${name}`;
}

export async function createListing(
  status: HomeStatus,
  fields: Partial<HomeCreation> = {},
  existingOwner?: TestAccount,
): Promise<TestListing> {
  const owner = existingOwner ?? (await createAccount('Priya Nair'));
  const body: HomeCreation = {
    addressLine: '14 Alder Road',
    town: createTownName(),
    postcode: 'BA2 3QP',
    type: 'terraced',
    bedrooms: 3,
    bathrooms: 1,
    askingPrice: 275_000_00,
    ...fields,
  };
  const homeId = (await createHome({ client: owner.client, body })).data.id;
  await setHomeStatus({
    client: owner.client,
    path: { homeId },
    body: { status },
  });
  return { owner, homeId, town: body.town };
}

export async function addPhoto({ owner, homeId }: TestListing): Promise<void> {
  const file = new Blob([
    readFileSync(getDemoImagePath('exterior-semi-1.jpg')),
  ]);
  await uploadPhoto({ client: owner.client, path: { homeId }, body: { file } });
}

export async function addSlot(
  { owner, homeId }: TestListing,
  startTime = '10:00',
): Promise<string> {
  const body = { date: getDateFromToday(5), startTime, durationMin: 30 };
  return (await createSlot({ client: owner.client, path: { homeId }, body }))
    .data.id;
}

export async function addCompletedViewing(
  listing: TestListing,
  buyer: TestAccount,
): Promise<string> {
  const slotId = await addSlot(listing);
  await bookSlot({ client: buyer.client, path: { slotId }, body: {} });
  await axios.post(`${API_URL}/dev/slots/${slotId}/complete`);
  return slotId;
}

export async function addOffer(
  { homeId }: TestListing,
  buyer: TestAccount,
  amount = 250_000_00,
): Promise<string> {
  return (
    await createOffer({
      client: buyer.client,
      path: { homeId },
      body: { amount },
    })
  ).data.id;
}

export async function addAgent(
  { owner, homeId }: TestListing,
  agent: TestAccount,
): Promise<void> {
  const invite = await inviteAgent({
    client: owner.client,
    path: { homeId },
    body: { email: agent.email },
  });
  await acceptInvite({
    client: agent.client,
    path: { inviteId: invite.data.id },
  });
}

export async function createPortfolio(
  agent: TestAccount,
  homeCount: number,
): Promise<TestListing[]> {
  const owner = await createAccount('Helen Ashworth');
  const listings = [];
  for (let houseNumber = 1; houseNumber <= homeCount; houseNumber++) {
    const listing = await createListing(
      'on_market',
      { addressLine: `${houseNumber} Quay Street` },
      owner,
    );
    await addAgent(listing, agent);
    listings.push(listing);
  }
  return listings;
}
