import { useNavigation } from '@react-navigation/native';

import type { Dashboard, Home } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SALE_STATUS_LABELS } from '../../constants/labels';
import { formatUpcomingTime } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';

function describeAgent(
  { agent }: Home,
  { isOwner, ownerName }: Dashboard,
): string {
  if (!isOwner) {
    return `You represent ${ownerName}`;
  }
  return agent
    ? joinDetails(agent.displayName, agent.agencyName)
    : "You're selling it yourself, for free";
}

/** One row for each part of the sale. */
export function SaleRows({
  home,
  dashboard,
}: {
  home: Home;
  dashboard: Dashboard;
}) {
  const navigation = useNavigation();
  const params = { homeId: home.id };
  const { nextViewingAt, averageRating, highestOffer, latestSale } = dashboard;
  const sharedCount = home.documents.filter(
    ({ visibleTo }) => visibleTo === 'viewers',
  ).length;
  return (
    <Section isList>
      <ListRow
        hasDivider
        icon="account-heart-outline"
        title="Interested buyers"
        subtitle={formatCount(dashboard.interestCount, 'buyer')}
        onPress={() => navigation.navigate('InterestedBuyers', params)}
      />
      <ListRow
        hasDivider
        icon="calendar-outline"
        title="Viewings"
        subtitle={
          nextViewingAt
            ? `${dashboard.upcomingViewingCount} booked · next ${formatUpcomingTime(nextViewingAt)}`
            : 'None booked'
        }
        onPress={() => navigation.navigate('Schedule', params)}
      />
      <ListRow
        hasDivider
        icon="star-outline"
        title="Feedback"
        subtitle={
          averageRating
            ? `${averageRating.toFixed(1)} average from ${formatCount(dashboard.feedbackCount, 'viewing')}`
            : 'None yet'
        }
        onPress={() => navigation.navigate('FeedbackList', params)}
      />
      <ListRow
        hasDivider
        icon="tag-multiple-outline"
        title="Offers"
        subtitle={
          highestOffer
            ? `${dashboard.openOfferCount} open · highest ${formatPrice(highestOffer)}`
            : 'None open'
        }
        onPress={() => navigation.navigate('HomeOffers', params)}
      />
      {latestSale && (
        <ListRow
          hasDivider
          icon="handshake-outline"
          title="Sale"
          subtitle={SALE_STATUS_LABELS[latestSale.status]}
          onPress={() => navigation.navigate('Sale', { saleId: latestSale.id })}
        />
      )}
      <ListRow
        hasDivider
        icon="file-document-outline"
        title="Documents"
        subtitle={`${home.documents.length} stored · ${sharedCount} shared with viewers`}
        onPress={() =>
          navigation.navigate('EditSection', {
            ...params,
            section: 'documents',
          })
        }
      />
      <ListRow
        hasDivider
        icon="briefcase-outline"
        title={home.agent ? 'Agent' : 'Invite agent'}
        subtitle={describeAgent(home, dashboard)}
        onPress={() => navigation.navigate('Agent', params)}
      />
      <ListRow
        icon="book-open-outline"
        tone="secondary"
        title="Selling guide"
        subtitle="Pricing, photos, safety and what comes next"
        onPress={() => navigation.navigate('Article', { name: 'guide' })}
      />
    </Section>
  );
}
