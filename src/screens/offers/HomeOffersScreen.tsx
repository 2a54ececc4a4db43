import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { SellingOffers } from './SellingOffers';

export function HomeOffersScreen({ route }: ScreenProps<'HomeOffers'>) {
  return (
    <Screen>
      <Header title="Offers" />
      <SellingOffers homeId={route.params.homeId} />
    </Screen>
  );
}
