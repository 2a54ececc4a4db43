import { StyleSheet, View } from 'react-native';

import type { Home } from '../../api/generated/types.gen';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { EPC_COLORS, RADII, SPACING } from '../../constants/theme';
import { hasLease, KEY_FACTS, MISSING_FACT_TEXT } from '../../utils/keyFacts';

function EpcScale({ rating }: { rating: string }) {
  return (
    <Row gap="xs" aria-hidden>
      {Object.entries(EPC_COLORS).map(([band, backgroundColor]) => (
        <View
          key={band}
          style={[
            styles.band,
            band === rating && styles.currentBand,
            { backgroundColor },
          ]}
        >
          <Text
            variant={band === rating ? 'title' : 'labelStrong'}
            color="black"
            allowFontScaling={false}
          >
            {band}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function KeyFacts({ home }: { home: Home }) {
  const facts = KEY_FACTS.filter(
    fact => !fact.isLeaseFact || hasLease(home.tenure),
  );
  return (
    <Section title="Key facts">
      {facts.map(({ label, formatValue }) => {
        const value = formatValue(home);
        return (
          <Row key={label} accessible justify="space-between">
            <Text color="textMuted">{label}</Text>
            <Text
              align="right"
              variant={value ? 'bodyStrong' : 'body'}
              color={value ? 'text' : 'textMuted'}
            >
              {value ?? MISSING_FACT_TEXT}
            </Text>
          </Row>
        );
      })}
      {home.epcRating && <EpcScale rating={home.epcRating} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  band: {
    flex: 1,
    height: 26,
    borderRadius: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentBand: { flex: 1.4, height: 46, borderRadius: RADII.chip },
});
