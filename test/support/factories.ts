import { randomUUID } from 'node:crypto';

import type {
  Account,
  Buyer,
  FullCard,
  FullSummary,
  Home,
  Message,
  Offer,
  OfferChain,
  Participant,
  ParticipantRole,
  Person,
  Schedule,
  Slot,
  Subscription,
  Thread,
} from '../../src/api/generated/types.gen';

const INSTANT = '2027-01-08T09:00:00.000+00:00';

export function createPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

export function buildPerson(fields: Partial<Person> = {}): Person {
  return {
    id: randomUUID(),
    displayName: 'Priya Nair',
    isAgent: false,
    agencyName: null,
    createdAt: INSTANT,
    ...fields,
  };
}

function buildBuyer(): Buyer {
  return {
    ...buildPerson({ displayName: 'Tom Hale' }),
    funding: null,
    chainPosition: null,
    pullOutCount: 0,
  };
}

function buildSubscription(fields: Partial<Subscription> = {}): Subscription {
  return {
    status: 'none',
    plan: null,
    currentPeriodEnd: null,
    accessEndsAt: null,
    hasAccess: false,
    isGranted: false,
    ...fields,
  };
}

export function buildActiveSubscription(
  accessEndsAt = '2099-01-01T00:00:00.000+00:00',
): Subscription {
  return buildSubscription({
    status: 'active',
    plan: 'monthly',
    hasAccess: true,
    accessEndsAt,
    currentPeriodEnd: accessEndsAt,
  });
}

export function buildAccount(): Account {
  return {
    ...buildBuyer(),
    email: 'tom@example.com',
    hasPassword: true,
    subscription: buildSubscription(),
  };
}

function buildCardFields() {
  return {
    id: randomUUID(),
    status: 'on_market',
    town: 'Bath',
    type: 'terraced',
    bedrooms: 3,
    askingPrice: 425_000_00,
    areaName: null,
    outwardPostcode: 'BA2',
  } as const;
}

export function buildCard(fields: Partial<FullCard> = {}): FullCard {
  return {
    ...buildCardFields(),
    cardType: 'full',
    isSeller: false,
    bathrooms: 1,
    floorAreaSqFt: null,
    photoUrls: [],
    moveSeason: null,
    moveYear: null,
    priceReducedAt: null,
    nextSlotStartsAt: null,
    interestCount: null,
    hasAgent: false,
    isNew: false,
    isFavourite: false,
    ...fields,
  };
}

function buildSummary(): FullSummary {
  return {
    ...buildCardFields(),
    cardType: 'full',
    isSeller: false,
    addressLine: null,
    postcode: null,
    coverUrl: null,
    sellerName: 'Priya Nair',
  };
}

export function buildHome(fields: Partial<Home> = {}): Home {
  const owner = buildPerson();
  return {
    ...buildCard(),
    addressLine: '14 Alder Road',
    postcode: 'BA2 3QP',
    description: '',
    tenure: null,
    leaseYearsLeft: null,
    groundRent: null,
    serviceCharge: null,
    councilTaxBand: null,
    epcRating: null,
    parking: null,
    outdoorSpace: null,
    heating: null,
    isChainFree: null,
    keyFeatures: [],
    minNoticeHours: 0,
    owner,
    ownerId: owner.id,
    agent: null,
    agentId: null,
    updatedAt: INSTANT,
    listedAt: INSTANT,
    takenDownAt: null,
    photos: [],
    documents: [],
    priceHistory: [],
    ownerUpdates: [],
    interestCount: 0,
    bookingOpensAt: null,
    myInterest: null,
    myBooking: null,
    myOfferId: null,
    allowedActions: [],
    allowedStatuses: [],
    checklist: [],
    lockedPreview: null,
    ...fields,
  };
}

export function buildSlot(startTime: string, fields: Partial<Slot> = {}): Slot {
  const startsAt = `2027-07-10T${startTime}:00.000+01:00`;
  return {
    id: randomUUID(),
    homeId: randomUUID(),
    date: '2027-07-10',
    startTime,
    startsAt,
    endsAt: startsAt,
    durationMin: 30,
    status: 'open',
    bookedBy: null,
    buyer: null,
    isBuyerInterested: false,
    hasClash: false,
    cancelledByRole: null,
    cancellationReason: '',
    allowedActions: ['book'],
    ...fields,
  };
}

export function buildSchedule(fields: Partial<Schedule>): Schedule {
  return {
    home: buildSummary(),
    days: [{ date: '2027-07-10', openCount: 1, bookedCount: 0 }],
    selectedDate: '2027-07-10',
    slots: [],
    viewingRequests: [],
    minNoticeHours: 0,
    myBooking: null,
    bookingOpensAt: null,
    bookingRefusal: null,
    ...fields,
  };
}

export function buildOfferChain(fields: Partial<Offer>): OfferChain {
  const buyer = buildBuyer();
  const home = buildSummary();
  const latestOffer: Offer = {
    id: randomUUID(),
    home,
    homeId: home.id,
    buyer,
    buyerId: buyer.id,
    parentOfferId: null,
    amount: 400_000_00,
    note: '',
    funding: null,
    chainPosition: null,
    fromRole: 'buyer',
    myRole: 'seller',
    status: 'pending',
    isAutoRejected: false,
    createdAt: INSTANT,
    sale: null,
    allowedActions: [],
    ...fields,
  };
  return {
    latestOffer,
    offers: [latestOffer],
    lastViewedAt: null,
    interestedSince: null,
  };
}

export function buildParticipant(
  threadId: string,
  role: ParticipantRole,
  user: Person,
): Participant {
  return {
    threadId,
    role,
    user,
    userId: user.id,
    lastReadSequence: 0,
    lastReadAt: null,
  };
}

export function buildThread(buyer: Person, owner: Person): Thread {
  const id = randomUUID();
  const home = buildSummary();
  return {
    id,
    home,
    homeId: home.id,
    participantIds: [buyer.id, owner.id],
    participants: [
      buildParticipant(id, 'buyer', buyer),
      buildParticipant(id, 'owner', owner),
    ],
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    sendRefusal: null,
  };
}

export function buildMessage(
  sender: Person,
  fields: Pick<Message, 'threadId' | 'sequence' | 'body' | 'clientId'>,
): Message {
  return {
    id: randomUUID(),
    senderId: sender.id,
    senderName: sender.displayName,
    kind: 'text',
    cardDetail: null,
    cardTargetId: null,
    sentAt: INSTANT,
    readBy: [],
    ...fields,
  };
}
