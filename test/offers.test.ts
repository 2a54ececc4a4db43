import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, server } from './support/appHarness';
import { buildOfferChain } from './support/factories';

test.each([
  [{ status: 'withdrawn' }, 'It has been withdrawn.'],
  [
    { status: 'pending', amount: 410_000_00 },
    'There is now a counter-offer of £410,000.',
  ],
  [
    { status: 'rejected', isAutoRejected: true },
    'It closed because the home is no longer for sale.',
  ],
] as const)(
  'accepting a stale offer explains the change to %j',
  async (changes, expectedText) => {
    const chain = buildOfferChain({ allowedActions: ['accept'] });
    const path = `/offers/${chain.latestOffer.id}`;
    server.setHandler(`GET ${path}/chain`, () => chain);
    launchApp(path.slice(1));
    await pressButton('Accept £400,000');
    server.setHandler(`GET ${path}/chain`, () => buildOfferChain(changes));
    server.setError(`POST ${path}/accept`, 409, 'offer_not_pending');

    await pressButton('Accept offer');

    await screen.findByText('This offer changed before you replied.');
    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  },
);
