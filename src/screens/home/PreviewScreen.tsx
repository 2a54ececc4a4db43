import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Home } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { LockedHomeCard } from '../../components/homes/LockedHomeCard';
import { Notice } from '../../components/Notice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { QueryContent } from '../../components/states/QueryContent';
import { RADII, SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { ListingDetails } from './ListingDetails';
import { ListingHero } from './ListingHero';
import { ListingSummary } from './ListingSummary';

/** Omits what only sellers and viewers can read. */
function BuyerPreview({ home }: { home: Home }) {
  const publicHome = {
    ...home,
    addressLine: null,
    postcode: null,
    documents: [],
  };
  return (
    <View style={styles.listing}>
      <ListingHero home={publicHome} />
      <ListingSummary home={publicHome} />
      <ListingDetails home={publicHome} />
    </View>
  );
}

export function PreviewScreen({ route }: ScreenProps<'Preview'>) {
  const homeQuery = useHome(route.params.homeId);
  const [audience, setAudience] = useState<'buyer' | 'locked'>('buyer');
  return (
    <Screen>
      <Header title="Preview">
        <Segments
          segments={[
            { value: 'buyer', label: 'As a buyer' },
            { value: 'locked', label: 'Without Plus' },
          ]}
          value={audience}
          onChange={setAudience}
        />
      </Header>
      <QueryContent query={homeQuery} skeleton="cards">
        {home => (
          <ScrollBody key={audience}>
            {audience === 'buyer' && <BuyerPreview home={home} />}
            {audience === 'locked' && home.lockedPreview && (
              <>
                <LockedHomeCard card={{ ...home, ...home.lockedPreview }} />
                <Section>
                  <Notice
                    icon="lock-outline"
                    message="While your home is off market, this is all that people without Fanlight Plus can see. Once it's for sale, everyone sees the full listing."
                  />
                </Section>
              </>
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listing: {
    marginTop: SPACING.sm,
    borderRadius: RADII.section,
    overflow: 'hidden',
  },
});
