import type { Home } from '../../api/generated/types.gen';
import { Checklist } from '../../components/homes/Checklist';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import type { ListingSection } from '../../navigation/routes';

export function ListingReview({
  home,
  onOpenSection,
}: {
  home: Home;
  onOpenSection: (section: ListingSection) => void;
}) {
  const completeCount = home.checklist.filter(item => item.isComplete).length;
  return (
    <Section
      title="Listing checklist"
      trailing={`${completeCount} of ${home.checklist.length} done`}
    >
      <ProgressBar
        label="Listing checklist"
        fraction={completeCount / Math.max(1, home.checklist.length)}
      />
      <Checklist items={home.checklist} onOpenSection={onOpenSection} />
    </Section>
  );
}
