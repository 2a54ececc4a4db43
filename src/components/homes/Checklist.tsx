import type {
  ChecklistItem,
  ChecklistTopic,
} from '../../api/generated/types.gen';
import type { ListingSection } from '../../navigation/routes';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { ListRow } from '../ListRow';

const TOPICS: Record<
  ChecklistTopic,
  {
    section: ListingSection;
    completeTitle: string;
    title: string;
    advice: string;
  }
> = {
  photos: {
    section: 'photos',
    completeTitle: 'Five or more photos',
    title: 'Add at least five photos',
    advice: 'Show the front, main rooms and garden',
  },
  floor_plan: {
    section: 'photos',
    completeTitle: 'Floor plan',
    title: 'Add a floor plan',
    advice: 'Upload it as a photo, then mark it',
  },
  description: {
    section: 'about',
    completeTitle: 'Full description',
    title: 'Write a fuller description',
    advice: 'Say what you love about living there',
  },
  key_facts: {
    section: 'facts',
    completeTitle: 'Key facts complete',
    title: 'Complete the key facts',
    advice: 'Tenure, council tax band and floor area',
  },
  epc: {
    section: 'facts',
    completeTitle: 'EPC rating',
    title: 'Add the EPC rating',
    advice: 'You must order an EPC before marketing',
  },
  key_features: {
    section: 'facts',
    completeTitle: 'Key features',
    title: 'List three key features',
    advice: 'The things buyers will remember',
  },
};

interface ChecklistProps {
  items: ChecklistItem[];
  onOpenSection: (section: ListingSection) => void;
}

export function Checklist({ items, onOpenSection }: ChecklistProps) {
  return (
    <Stack>
      {items.map(({ topic, isComplete }, index) => {
        const { section, completeTitle, title, advice } = TOPICS[topic];
        return (
          <ListRow
            key={topic}
            title={isComplete ? completeTitle : title}
            subtitle={isComplete ? null : advice}
            leading={
              <Icon
                name={isComplete ? 'check-circle' : 'circle-outline'}
                size={24}
                color={isComplete ? 'primary' : 'outline'}
              />
            }
            hasDivider={index < items.length - 1}
            onPress={isComplete ? undefined : () => onOpenSection(section)}
          />
        );
      })}
    </Stack>
  );
}
