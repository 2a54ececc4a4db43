import { useHomeCounts } from '../../api/browse';
import type { HomeCounts } from '../../api/generated/types.gen';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Row, Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useSearch } from '../../contexts/useSearch';
import { formatHomeCount } from '../../utils/searchText';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'home-search-outline',
    title: 'See every off-market home',
    detail: 'Photos, details and when they may move',
  },
  {
    icon: 'account-heart-outline',
    title: "Join the owner's list",
    detail: 'Hear the moment it goes on sale',
  },
  {
    icon: 'calendar-star',
    title: 'Book before everyone else',
    detail: 'When an owner offers early viewings',
  },
  { icon: 'eye-off-outline', title: 'No ads', detail: 'Anywhere in the app' },
];

function buildHeadline(
  counts: HomeCounts | undefined,
  town: string | undefined,
): string {
  if (!counts?.lockedCount) {
    return "See homes before they're for sale.";
  }
  const homes =
    formatHomeCount(counts.lockedCount, counts.countLimit) +
    (town ? ` in ${town}` : '');
  return counts.lockedCount === 1
    ? `${homes} isn't for sale yet. See it first.`
    : `${homes} aren't for sale yet. See them first.`;
}

export function PlusBenefits() {
  const [search] = useSearch();
  const counts = useHomeCounts({ ...search, status: undefined }).data;
  return (
    <Stack gap="lg">
      <Logo width={76} />
      <Stack gap="xs">
        <Text variant="bodyStrong" color="accent">
          Fanlight Plus
        </Text>
        <Text variant="display" role="heading" color="onBrand">
          {buildHeadline(counts, search.town)}
        </Text>
      </Stack>
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <IconCircle icon={icon} tone="brandAccent" size={TOUCH_TARGET_SIZE} />
          <Stack grow>
            <Text variant="bodyStrong" color="onBrand">
              {title}
            </Text>
            <Text variant="caption" color="onBrandMuted">
              {detail}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
