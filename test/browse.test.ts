import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FullCard } from '../src/api/generated/types.gen';
import {
  device,
  launchApp,
  pressButton,
  restartApp,
  server,
  waitForConnection,
} from './support/appHarness';
import {
  buildActiveSubscription,
  buildCard,
  createPage,
} from './support/factories';

function serveCards(cardCount: number): FullCard[] {
  const cards = Array.from({ length: cardCount }, () => buildCard());
  server.setHandler('GET /homes', query =>
    query.has('cursor')
      ? createPage(cards.slice(5))
      : createPage(cards.slice(0, 5), 'next'),
  );
  return cards;
}

test('an ad follows the eighth card, across pages', async () => {
  serveCards(8);

  launchApp();

  expect(await screen.findAllByText('Advertisement')).toHaveLength(1);
});

test('a subscriber sees no ad', async () => {
  server.account.subscription = buildActiveSubscription();
  serveCards(8);

  launchApp();

  await waitFor(() => expect(screen.getAllByText('£425,000')).toHaveLength(8));
  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('a filter survives a restart', async () => {
  launchApp();
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Off market' }),
  );

  restartApp();

  expect(
    await screen.findByRole('radio', { name: 'Off market' }),
  ).toBeChecked();
});

test('the empty state clears the filters', async () => {
  device.items.set('account:search', JSON.stringify({ town: 'Nowhere' }));
  server.setHandler('GET /homes', query =>
    createPage(query.has('town') ? [] : [buildCard()]),
  );
  launchApp();

  await pressButton('Clear filters');

  expect(await screen.findByText('£425,000')).toBeOnTheScreen();
});

test('saving a home renders no other card', async () => {
  const savedCard = buildCard();
  server.setHandler('GET /homes', () =>
    createPage([
      savedCard,
      buildCard({ askingPrice: 100_000_00, isSeller: true }),
    ]),
  );
  server.setHandler(`PUT /homes/${savedCard.id}/favourite`, () => ({}));
  launchApp();
  await waitForConnection();
  // Each render gives an element a new props object.
  const otherCardProps = (await screen.findByText('£100,000')).props;

  await pressButton('Save home');

  await screen.findByRole('button', { name: 'Remove from saved homes' });
  expect(screen.getByText('£100,000').props).toBe(otherCardProps);
});
