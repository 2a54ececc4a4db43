import type { HomeSummary } from '../../api/generated/types.gen';
import { RADII } from '../../constants/theme';
import { Icon } from '../Icon';
import { HomePhoto } from './HomePhoto';

export function Thumbnail({
  uri,
  size = 56,
}: {
  uri: string | null | undefined;
  size?: number;
}) {
  return (
    <HomePhoto
      uri={uri}
      style={{ width: size, height: size, borderRadius: RADII.input }}
    />
  );
}

export function HomeThumbnail({
  home,
  size = 56,
}: {
  home: HomeSummary;
  size?: number;
}) {
  if (home.cardType === 'locked') {
    return (
      <HomePhoto
        isBlurred
        uri={home.blurredCover}
        style={{ width: size, height: size, borderRadius: RADII.input }}
      >
        <Icon name="lock-outline" color="onBrand" />
      </HomePhoto>
    );
  }
  return (
    <Thumbnail
      uri={home.cardType === 'full' ? home.coverUrl : null}
      size={size}
    />
  );
}
