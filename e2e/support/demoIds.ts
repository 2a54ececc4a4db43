import { z } from 'zod';

import {
  listBuyerViewings,
  listFavourites,
  listOffers,
  listSellerHomes,
  listThreads,
} from '../../src/api/generated/sdk.gen';
import { signInToDemoAccount } from './accounts';

function findId<Item extends { id: string }>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): string {
  return z.string().parse(items.find(isMatch)?.id);
}

/** Looks up the demo rows that the screen catalogue opens. */
export async function loadDemoIds() {
  const owner = { client: (await signInToDemoAccount('Owner')).client };
  const subscriber = {
    client: (await signInToDemoAccount('Subscriber')).client,
  };
  const homes = (await listSellerHomes(owner)).data.items;
  const offers = (await listOffers({ ...owner, query: { role: 'seller' } }))
    .data.items;
  const favourites = (await listFavourites(subscriber)).data.items;
  const onMarketHome = findId(homes, home => home.status === 'on_market');
  return {
    onMarketHome,
    offMarketHome: findId(homes, home => home.status === 'off_market'),
    draftHome: findId(homes, home => home.status === 'draft'),
    agentHome: findId(
      favourites,
      card => card.cardType === 'full' && card.hasAgent,
    ),
    offer: findId(offers, offer => offer.allowedActions.includes('accept')),
    sale: findId(
      offers.flatMap(offer => offer.sale ?? []),
      sale => sale.status === 'in_progress',
    ),
    markedBuyer: findId(
      offers.map(offer => offer.buyer),
      buyer => buyer.pullOutCount > 0,
    ),
    thread: findId(
      (await listThreads(subscriber)).data.items,
      thread => thread.homeId === onMarketHome,
    ),
    viewing: findId(
      (await listBuyerViewings(subscriber)).data.items,
      viewing => viewing.homeId === onMarketHome,
    ),
    unratedViewing: findId(
      (await listBuyerViewings({ ...subscriber, query: { period: 'past' } }))
        .data.items,
      viewing => viewing.feedback === null,
    ),
  };
}
