import { StyleSheet, View } from 'react-native';

import type { Home } from '../../api/generated/types.gen';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PersonRow } from '../../components/people/PersonRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { TENURE_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import {
  describeHomeType,
  describeLocation,
  describeMoveTime,
} from '../../utils/homeText';
import { formatNumber, formatPrice } from '../../utils/money';
import { joinDetails, pluraliseNoun } from '../../utils/text';

export function ListingSummary({ home }: { home: Home }) {
  const moveTime = describeMoveTime(home);
  const seller = home.agent ?? home.owner;
  const sellerRole = home.agent
    ? joinDetails('Agent', home.agent.agencyName)
    : `Owner · Joined ${formatDate(seller.createdAt, 'monthYear')}`;
  return (
    <Section>
      <Stack>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="display" role="heading">
            {formatPrice(home.askingPrice)}
          </Text>
          {home.status === 'on_market' && home.priceReducedAt && (
            <Pill
              tone="success"
              icon="trending-down"
              label={`Reduced ${formatDate(home.priceReducedAt)}`}
            />
          )}
        </Row>
        <Text variant="bodyStrong">{describeHomeType(home)}</Text>
        <Text color="textMuted" selectable>
          {home.addressLine && home.postcode
            ? `${home.addressLine}, ${home.town} ${home.postcode}`
            : describeLocation(home)}
        </Text>
      </Stack>
      {home.status === 'off_market' && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title="Not for sale yet"
          message={
            moveTime
              ? `The owner hopes to move in ${moveTime}.`
              : "The owner hasn't set a date to move."
          }
        />
      )}
      <Row align="stretch" wrap>
        <Statistic
          isBoxed
          icon="bed-outline"
          valueVariant="bodyStrong"
          value={String(home.bedrooms)}
          label={pluraliseNoun(home.bedrooms, 'Bedroom')}
        />
        <Statistic
          isBoxed
          icon="shower"
          valueVariant="bodyStrong"
          value={String(home.bathrooms)}
          label={pluraliseNoun(home.bathrooms, 'Bathroom')}
        />
        {home.floorAreaSqFt !== null && (
          <Statistic
            isBoxed
            icon="floor-plan"
            valueVariant="bodyStrong"
            value={formatNumber(home.floorAreaSqFt)}
            label="Sq ft"
          />
        )}
        {home.tenure && (
          <Statistic
            isBoxed
            icon="key-outline"
            valueVariant="bodyStrong"
            value={TENURE_LABELS[home.tenure]}
            label="Tenure"
          />
        )}
      </Row>
      <View style={styles.seller}>
        <PersonRow person={seller} subtitle={sellerRole} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ seller: { marginVertical: -SPACING.sm } });
