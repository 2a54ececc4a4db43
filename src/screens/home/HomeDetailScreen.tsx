import { Share, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode } from '../../api/errors';
import type { Home } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { Gradient } from '../../components/Gradient';
import { FavouriteButton } from '../../components/homes/FavouriteButton';
import { WithdrawInterestSheet } from '../../components/homes/WithdrawInterestSheet';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { createReportMenuItem } from '../../components/safety/ReportSheet';
import { BackButton, Header } from '../../components/screen/Header';
import { OfflineBanner } from '../../components/screen/OfflineBanner';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { createHomeLink } from '../../navigation/linking';
import type { ScreenProps } from '../../navigation/routes';
import { describeHomeType } from '../../utils/homeText';
import { HomeActions } from './HomeActions';
import { ListingDetails } from './ListingDetails';
import { ListingHero } from './ListingHero';
import { ListingSummary } from './ListingSummary';

function HomeMenuButton({ home }: { home: Home }) {
  const { openSheet } = useSheets();
  const { showFailure } = useToasts();

  function shareHome() {
    // Only what a locked card shows, because the recipient may not be a subscriber.
    const message = `${describeHomeType(home)} in ${home.town}, on Fanlight: ${createHomeLink(home.id)}`;
    Share.share({ message }).catch(() =>
      showFailure("Sharing isn't available on this device."),
    );
  }

  const items: (MenuItem | false)[] = [
    { title: 'Share', icon: 'share-variant-outline', onSelect: shareHome },
    home.myInterest !== null && {
      title: 'Stop following',
      icon: 'bell-off-outline',
      tone: 'secondary',
      sheet: <WithdrawInterestSheet homeId={home.id} />,
    },
    !home.allowedActions.includes('manage') &&
      createReportMenuItem('Report this listing', 'home', home.id),
  ];
  return (
    <IconButton
      tone="photo"
      icon="dots-horizontal"
      label="More options"
      onPress={() =>
        openSheet(<MenuSheet title={describeHomeType(home)} items={items} />)
      }
    />
  );
}

export function HomeDetailScreen({
  navigation,
  route,
}: ScreenProps<'HomeDetail'>) {
  const { homeId, isJustUnlocked } = route.params;
  const insets = useSafeAreaInsets();
  const homeQuery = useHome(homeId);
  const home = homeQuery.data;

  if (!home) {
    const isLocked = getErrorCode(homeQuery.error) === 'subscription_required';
    return (
      <Screen>
        <Header title="Home" />
        {isLocked ? (
          <ScrollBody>
            <EmptyState
              illustration="door"
              title="See it before it's for sale"
              message={ERROR_MESSAGES.subscription_required}
              action={{
                label: 'Upgrade',
                tone: 'accent',
                onPress: () => navigation.navigate('Upgrade', { homeId }),
              }}
            />
          </ScrollBody>
        ) : (
          <QueryPlaceholder query={homeQuery} skeleton="cards" />
        )}
      </Screen>
    );
  }

  return (
    <Screen hasDarkTop>
      <ScrollBody
        query={homeQuery}
        hero={
          <>
            <ListingHero home={home} isJustUnlocked={isJustUnlocked} />
            <ListingSummary home={home} />
          </>
        }
      >
        <ListingDetails home={home} />
      </ScrollBody>
      <Gradient
        edge="top"
        color="brandSurface"
        height={insets.top + CONTROL_HEIGHT}
        opacities={[0.7, 0]}
      />
      <Stack
        gap="sm"
        style={[styles.controls, { top: insets.top + SPACING.sm }]}
      >
        <Row justify="space-between" style={styles.controlRow}>
          <BackButton tone="photo" />
          <Row>
            {!home.allowedActions.includes('manage') && (
              <FavouriteButton
                homeId={home.id}
                isFavourite={home.isFavourite}
              />
            )}
            <HomeMenuButton home={home} />
          </Row>
        </Row>
        <OfflineBanner />
      </Stack>
      <HomeActions home={home} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  controlRow: { pointerEvents: 'box-none' },
});
