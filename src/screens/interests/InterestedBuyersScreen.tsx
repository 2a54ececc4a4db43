import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Interest, InterestFilter } from '../../api/generated/types.gen';
import { zInterestFilter } from '../../api/generated/zod.gen';
import { useHome } from '../../api/homes';
import { useInterests, useInterestSummary } from '../../api/interests';
import { Button } from '../../components/Button';
import { Chip } from '../../components/forms/Chip';
import { GoOnMarketSheet } from '../../components/homes/GoOnMarketSheet';
import { IconButton } from '../../components/IconButton';
import { BuyerPills } from '../../components/people/BuyerPills';
import { MessageButton } from '../../components/people/MessageButton';
import { PersonRow } from '../../components/people/PersonRow';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { PagedRows } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { InterestGrowth } from './InterestGrowth';
import { OwnerUpdateSheet } from './OwnerUpdateSheet';

const FILTER_LABELS: Record<InterestFilter, string> = {
  all: 'Newest',
  ready_to_buy: 'Ready to buy',
  no_pull_outs: 'No pull-outs',
};

function InterestRow({
  interest,
  hasDivider,
}: {
  interest: Interest;
  hasDivider: boolean;
}) {
  const { buyer } = interest;
  return (
    <View>
      <PersonRow
        person={buyer}
        subtitle={`Registered ${formatDate(interest.createdAt)}`}
        trailing={<View style={styles.buttonSpace} />}
        hasDivider={hasDivider}
      >
        <BuyerPills position={buyer} pullOutCount={buyer.pullOutCount} />
        {interest.note !== '' && (
          <Text variant="caption" color="textMuted">
            “{interest.note}”
          </Text>
        )}
      </PersonRow>
      <View style={styles.messageButton}>
        <MessageButton
          homeId={interest.homeId}
          buyerId={buyer.id}
          label={`Message ${getFirstName(buyer.displayName)}`}
          iconSize={TOUCH_TARGET_SIZE}
        />
      </View>
    </View>
  );
}

export function InterestedBuyersScreen({
  navigation,
  route,
}: ScreenProps<'InterestedBuyers'>) {
  const { homeId } = route.params;
  const { openSheet } = useSheets();
  const [filter, setFilter] = useState<InterestFilter>('all');
  const home = useHome(homeId).data;
  const summaryQuery = useInterestSummary(homeId);
  const summary = summaryQuery.data;
  const interestsQuery = useInterests(homeId, filter);

  return (
    <Screen>
      <Header
        title="Interested buyers"
        subtitle={home?.addressLine}
        trailing={
          home?.allowedActions.includes('post_update') && (
            <IconButton
              icon="bullhorn-outline"
              label="Send an update"
              onPress={() => openSheet(<OwnerUpdateSheet homeId={homeId} />)}
            />
          )
        }
      />
      <PagedRows
        query={interestsQuery}
        relatedQueries={[summaryQuery]}
        header={summary && <InterestGrowth summary={summary} />}
        toolbar={zInterestFilter.options.map(option => (
          <Chip
            key={option}
            label={FILTER_LABELS[option]}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
        renderRow={(interest, hasDivider) => (
          <InterestRow interest={interest} hasDivider={hasDivider} />
        )}
        empty={
          filter === 'all' ? (
            <EmptyState
              illustration="heart"
              title="No interested buyers yet"
              message="While your home is off market, Fanlight Plus members can join your list."
              action={{
                label: 'Preview your listing',
                onPress: () => navigation.navigate('Preview', { homeId }),
              }}
            />
          ) : (
            <EmptyState
              illustration="search"
              title="Nobody matches"
              message={`No buyer on your list fits “${FILTER_LABELS[filter]}”.`}
              action={{
                label: 'Show everyone',
                onPress: () => setFilter('all'),
              }}
            />
          )
        }
      />
      {home?.status === 'off_market' &&
        home.allowedStatuses.includes('on_market') && (
          <Footer>
            <Button
              label="Put on the market"
              onPress={() => openSheet(<GoOnMarketSheet home={home} />)}
            />
          </Footer>
        )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The button lies over the row, because a control cannot be nested in another.
  messageButton: { position: 'absolute', top: SPACING.sm, right: 0 },
  buttonSpace: { width: TOUCH_TARGET_SIZE },
});
