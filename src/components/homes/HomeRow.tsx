import { useNavigation } from '@react-navigation/native';

import type { HomeSummary } from '../../api/generated/types.gen';
import { getHomeSubtitle, getHomeTitle } from '../../utils/homeText';
import { ListRow } from '../ListRow';
import { HomeThumbnail } from './HomeThumbnail';

/** Names a home, and opens it if it is still listed. */
export function HomeRow({
  home,
  subtitle = getHomeSubtitle(home),
  hasDivider,
}: {
  home: HomeSummary;
  subtitle?: string;
  hasDivider?: boolean;
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getHomeTitle(home)}
      subtitle={subtitle}
      leading={<HomeThumbnail home={home} size={48} />}
      hasDivider={hasDivider}
      onPress={
        home.cardType === 'unlisted'
          ? undefined
          : () => navigation.navigate('HomeDetail', { homeId: home.id })
      }
    />
  );
}
