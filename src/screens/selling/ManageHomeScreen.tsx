import { useNavigation } from '@react-navigation/native';

import type { Home } from '../../api/generated/types.gen';
import { useDashboard, useDeleteHome, useHome } from '../../api/homes';
import { combineQueries } from '../../api/queryStatus';
import { Button } from '../../components/Button';
import { GoOnMarketSheet } from '../../components/homes/GoOnMarketSheet';
import { StatusMenuSheet } from '../../components/homes/StatusSheets';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SaleProgressPanel } from '../../components/offers/SaleProgressPanel';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { ManageHomeHeader } from './ManageHomeHeader';
import { SaleRows } from './SaleRows';
import { SELLER_TASKS } from './sellerTasks';
import { ViewsChart } from './ViewsChart';

function DeleteDraftSheet({ homeId }: { homeId: string }) {
  const navigation = useNavigation();
  const { closeSheet } = useSheets();
  const deleteHomeMutation = useDeleteHome();

  function navigateToMyHomes() {
    closeSheet();
    navigation.navigate('Tabs', { screen: 'MyHomes' }, { pop: true });
  }

  return (
    <ConfirmSheet
      isDestructive
      title="Delete this draft?"
      message="Its details, photos and documents will be deleted for good."
      confirmLabel="Delete draft"
      mutation={deleteHomeMutation}
      onConfirm={() =>
        deleteHomeMutation.mutate(
          { path: { homeId } },
          { onSuccess: navigateToMyHomes },
        )
      }
    />
  );
}

function StatusActions({
  home,
  hasSaleInProgress,
}: {
  home: Home;
  hasSaleInProgress: boolean;
}) {
  const { openSheet } = useSheets();
  const isDraft = home.status === 'draft';
  return (
    <Footer>
      <Row wrap>
        {home.allowedActions.includes('delete') && (
          <Button
            tone="error"
            label="Delete"
            onPress={() => openSheet(<DeleteDraftSheet homeId={home.id} />)}
          />
        )}
        <Button
          grow
          tone={isDraft ? 'primary' : 'secondary'}
          label={isDraft ? 'List your home' : 'Change status'}
          onPress={() =>
            openSheet(
              <StatusMenuSheet
                home={home}
                hasSaleInProgress={hasSaleInProgress}
              />,
            )
          }
        />
        {home.status === 'off_market' && (
          <Button
            grow
            label="Put on the market"
            onPress={() => openSheet(<GoOnMarketSheet home={home} />)}
          />
        )}
      </Row>
    </Footer>
  );
}

export function ManageHomeScreen({
  navigation,
  route,
}: ScreenProps<'ManageHome'>) {
  const { homeId } = route.params;
  const homeQuery = useHome(homeId);
  const dashboardQuery = useDashboard(homeId);
  const home = homeQuery.data;
  const dashboard = dashboardQuery.data;

  if (!home || !dashboard) {
    return (
      <Screen>
        <Header title="Manage home" />
        <QueryPlaceholder
          query={combineQueries(dashboardQuery, homeQuery)}
          skeleton="detail"
        />
      </Screen>
    );
  }

  const task = dashboard.nextTask && SELLER_TASKS[dashboard.nextTask];
  const saleInProgress =
    dashboard.latestSale?.status === 'in_progress'
      ? dashboard.latestSale
      : null;
  return (
    <Screen hasDarkTop>
      <ManageHomeHeader home={home} />
      <ScrollBody query={combineQueries(dashboardQuery, homeQuery)}>
        {home.takenDownAt && (
          <Section>
            <Notice
              tone="error"
              icon="alert-circle-outline"
              title="Taken down"
              message={`${ERROR_MESSAGES.listing_taken_down} Contact support to appeal.`}
            />
          </Section>
        )}
        {task && (
          <Section isList>
            <ListRow
              tone="warning"
              icon={task.icon}
              title={task.title}
              subtitle={task.subtitle}
              onPress={() => task.openTask(navigation, homeId)}
            />
          </Section>
        )}
        {saleInProgress && (
          <Section title="Your sale">
            <SaleProgressPanel sale={saleInProgress} />
          </Section>
        )}
        {home.status !== 'draft' && (
          <ViewsChart
            dashboard={dashboard}
            priceReducedAt={home.priceReducedAt}
          />
        )}
        <SaleRows home={home} dashboard={dashboard} />
      </ScrollBody>
      {home.allowedStatuses.length > 0 && (
        <StatusActions
          home={home}
          hasSaleInProgress={saleInProgress !== null}
        />
      )}
    </Screen>
  );
}
