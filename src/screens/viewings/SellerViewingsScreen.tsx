import { useSellerViewings } from '../../api/viewings';
import { Notice } from '../../components/Notice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import type { ScreenProps } from '../../navigation/routes';
import { describeBuyer } from '../../utils/buyerText';
import { joinDetails } from '../../utils/text';
import { ViewingsByDay } from './ViewingsByDay';

export function SellerViewingsScreen({
  navigation,
}: ScreenProps<'SellerViewings'>) {
  return (
    <Screen>
      <Header title="Viewings" subtitle="At all your homes" />
      <ViewingsByDay
        query={useSellerViewings()}
        getDetail={({ buyer }) =>
          buyer ? joinDetails(buyer.displayName, describeBuyer(buyer)) : ''
        }
        renderExtras={viewing =>
          viewing.hasClash && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              message="Clashes with another viewing"
            />
          )
        }
        empty={
          <EmptyState
            illustration="calendar"
            title="Nothing booked yet"
            message="Add viewing times to a home that's for sale, and bookings appear here."
            action={{
              label: 'Choose a home',
              onPress: () => navigation.popTo('Tabs', { screen: 'MyHomes' }),
            }}
          />
        }
      />
    </Screen>
  );
}
