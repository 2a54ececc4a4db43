import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Home } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { combineQueries } from '../../api/queryStatus';
import { ComparisonRow } from '../../components/ComparisonRow';
import { HomePhoto } from '../../components/homes/HomePhoto';
import { Row } from '../../components/Layout';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HOME_TYPE_LABELS, STATUS_LABELS } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { describeLocation } from '../../utils/homeText';
import { hasLease, KEY_FACTS, MISSING_FACT_TEXT } from '../../utils/keyFacts';
import { formatNumber, formatPrice, PENCE_PER_POUND } from '../../utils/money';

function formatPricePerSquareFoot({
  askingPrice,
  floorAreaSqFt,
}: Home): string | null {
  return askingPrice && floorAreaSqFt
    ? `£${formatNumber(Math.round(askingPrice / floorAreaSqFt / PENCE_PER_POUND))}`
    : null;
}

const COMPARED_FACTS: typeof KEY_FACTS = [
  { label: 'Status', formatValue: home => STATUS_LABELS[home.status] },
  { label: 'Type', formatValue: home => HOME_TYPE_LABELS[home.type] },
  { label: 'Bedrooms', formatValue: home => String(home.bedrooms) },
  { label: 'Bathrooms', formatValue: home => String(home.bathrooms) },
  { label: 'Price per sq ft', formatValue: formatPricePerSquareFoot },
  ...KEY_FACTS,
];

function HomeTable({ homes }: { homes: Home[] }) {
  const navigation = useNavigation();
  const facts = COMPARED_FACTS.filter(
    fact => !fact.isLeaseFact || homes.some(home => hasLease(home.tenure)),
  );
  return (
    <Section>
      <Row gap="md" align="flex-start">
        {homes.map(home => (
          <Touchable
            key={home.id}
            onPress={() =>
              navigation.navigate('HomeDetail', { homeId: home.id })
            }
            style={styles.column}
          >
            <HomePhoto
              uri={home.photos[0]?.thumbnailUrl}
              style={styles.photo}
            />
            <Text variant="heading">{formatPrice(home.askingPrice)}</Text>
            <Text variant="caption" color="textMuted">
              {describeLocation(home)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {facts.map(({ label, formatValue }) => (
        <ComparisonRow
          key={label}
          label={label}
          values={homes.map(home => formatValue(home) ?? MISSING_FACT_TEXT)}
        />
      ))}
    </Section>
  );
}

export function CompareHomesScreen({ route }: ScreenProps<'CompareHomes'>) {
  const firstQuery = useHome(route.params.firstId);
  const secondQuery = useHome(route.params.secondId);
  const query = combineQueries(firstQuery, secondQuery);
  return (
    <Screen>
      <Header title="Compare homes" />
      {firstQuery.data && secondQuery.data ? (
        <ScrollBody query={query}>
          <HomeTable homes={[firstQuery.data, secondQuery.data]} />
        </ScrollBody>
      ) : (
        <QueryPlaceholder query={query} skeleton="detail" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  photo: {
    aspectRatio: 1.3,
    marginBottom: SPACING.sm,
    borderRadius: RADII.panel,
  },
});
