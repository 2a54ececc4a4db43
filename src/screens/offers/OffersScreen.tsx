import { useState } from 'react';

import { useAccountCounts } from '../../api/accounts';
import type { PartyRole } from '../../api/generated/types.gen';
import { BuyingOffers } from '../../components/offers/BuyingOffers';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { SellingOffers } from './SellingOffers';

export function OffersScreen() {
  const counts = useAccountCounts();
  const [chosenRole, setChosenRole] = useState<PartyRole | null>(null);
  // Chosen once, so that the segment does not change under the user when a count does.
  if (chosenRole === null && counts) {
    setChosenRole(
      counts.homeCount > 0 && counts.buyingTurnCount <= counts.sellingTurnCount
        ? 'seller'
        : 'buyer',
    );
  }
  const role = chosenRole ?? 'buyer';
  return (
    <Screen>
      <TabHeader title="Offers">
        <Segments
          segments={[
            { value: 'buyer', label: 'Buying', count: counts?.buyingTurnCount },
            {
              value: 'seller',
              label: 'Selling',
              count: counts?.sellingTurnCount,
            },
          ]}
          value={role}
          onChange={setChosenRole}
        />
      </TabHeader>
      {role === 'buyer' ? <BuyingOffers /> : <SellingOffers />}
    </Screen>
  );
}
