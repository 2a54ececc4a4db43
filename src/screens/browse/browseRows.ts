import type { HomeCard } from '../../api/generated/types.gen';

const CARDS_PER_AD = 8;

type BrowseRow = HomeCard | { cardType: 'ad'; id: string };

export function insertAdRows(cards: HomeCard[]): BrowseRow[] {
  return cards.flatMap((card, index): BrowseRow[] =>
    (index + 1) % CARDS_PER_AD === 0
      ? [card, { cardType: 'ad', id: `ad-${index}` }]
      : [card],
  );
}
