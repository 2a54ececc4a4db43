import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';

import type { HomeCard } from '../../api/generated/types.gen';
import { Section } from '../Section';
import { FullHomeCard } from './FullHomeCard';
import { HomeRow } from './HomeRow';
import { LockedHomeCard } from './LockedHomeCard';

/** Memoised, so that a change to one card renders no other. */
export const HomeCardView = memo(function HomeCardContent({
  card,
  children,
}: PropsWithChildren<{ card: HomeCard }>) {
  const navigation = useNavigation();
  const openHome = () => navigation.navigate('HomeDetail', { homeId: card.id });

  switch (card.cardType) {
    case 'full':
      return (
        <FullHomeCard card={card} onPress={openHome}>
          {children}
        </FullHomeCard>
      );
    case 'locked':
      return (
        <LockedHomeCard
          card={card}
          onPress={() => navigation.navigate('Upgrade', { homeId: card.id })}
        >
          {children}
        </LockedHomeCard>
      );
    case 'unlisted':
      return (
        <Section>
          <HomeRow home={card} />
          {children}
        </Section>
      );
  }
});
