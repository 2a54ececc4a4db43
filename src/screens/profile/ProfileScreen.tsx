import { useNavigation } from '@react-navigation/native';

import { useAccountCounts, useAccountQuery } from '../../api/accounts';
import { usePagedItems } from '../../api/paging';
import { useBuyerViewings } from '../../api/viewings';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { BuyingPositionFields } from '../../components/people/BuyingPositionFields';
import { HeaderSurface } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import { describeBuyingPosition } from '../../utils/buyerText';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { SignOutSheet } from './SignOutSheet';
import { SubscriptionCard } from './SubscriptionCard';

function BuyingPositionSheet() {
  const { closeSheet } = useSheets();
  return (
    <Sheet
      title="Buying position"
      message="Sellers see this with your interest, viewings and offers."
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <BuyingPositionFields />
    </Sheet>
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const account = useAccount();
  const counts = useAccountCounts();
  const [nextViewing] = usePagedItems(useBuyerViewings('upcoming'));
  return (
    <Screen>
      <HeaderSurface>
        <Row gap="md">
          <Avatar name={account.displayName} size={64} />
          <Stack grow>
            <Touchable
              onPress={() =>
                navigation.navigate('PublicProfile', { userId: account.id })
              }
            >
              <Text variant="title" numberOfLines={2}>
                {account.displayName}
              </Text>
              <Text variant="captionStrong" color="onPrimaryContainer">
                View public profile
              </Text>
            </Touchable>
          </Stack>
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      </HeaderSurface>
      <ScrollBody query={useAccountQuery()}>
        <SubscriptionCard />
        <Section isList>
          <ListRow
            hasDivider
            icon="calendar-outline"
            title="My Viewings"
            subtitle={
              nextViewing
                ? `Next on ${formatDateTime(nextViewing.startsAt)}`
                : 'Upcoming and past'
            }
            onPress={() => navigation.navigate('MyViewings')}
          />
          <ListRow
            hasDivider
            icon="heart-outline"
            title="Saved and following"
            subtitle={
              counts &&
              `${counts.favouriteCount} saved · ${counts.interestCount} following`
            }
            onPress={() => navigation.navigate('Saved')}
          />
          <ListRow
            hasDivider
            icon="bell-outline"
            title="Saved searches"
            subtitle={
              counts?.savedSearchCount
                ? `${formatCount(counts.savedSearchCount, 'search', 'searches')} with alerts`
                : 'Hear when a match is listed'
            }
            onPress={() => navigation.navigate('SavedSearches')}
          />
          <ListRow
            hasDivider
            icon="history"
            title="History"
            subtitle="Offers, listings and visited homes"
            onPress={() => navigation.navigate('History')}
          />
          <ListRow
            icon="wallet-outline"
            title="Buying position"
            subtitle={
              describeBuyingPosition(account) || "Tell sellers you're ready"
            }
            onPress={() => openSheet(<BuyingPositionSheet />)}
          />
        </Section>
        <Section isList>
          <ListRow
            hasDivider
            icon="help-circle-outline"
            tone="secondary"
            title="Help and legal"
            subtitle="Selling guide, terms and privacy"
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon="logout"
            tone="error"
            title="Sign out"
            trailing={null}
            onPress={() => openSheet(<SignOutSheet />)}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
