import type { ListingSection } from '../../navigation/routes';

export const SECTION_TITLES: Record<ListingSection, string> = {
  address: 'Address',
  about: 'About the home',
  facts: 'Key facts',
  photos: 'Photos',
  documents: 'Documents',
  price: 'Price and timing',
};
