import { ListRow } from '../src/components/ListRow';
import { Section } from '../src/components/Section';

export function PlaceholderAd() {
  return (
    <Section isList>
      <ListRow
        icon="truck-outline"
        tone="info"
        title="Moving soon? Book your van early"
        subtitle="Advertisement"
      />
    </Section>
  );
}
