import type { HomeStatus } from '../../api/generated/types.gen';
import { STATUS_LABELS } from '../../constants/labels';
import type { ColorName } from '../../constants/theme';
import { Pill } from '../Pill';

const DOT_COLORS: Record<HomeStatus, ColorName> = {
  draft: 'outline',
  off_market: 'star',
  on_market: 'primary',
  under_offer: 'onInfoContainer',
  sold: 'badge',
  withdrawn: 'outline',
};

/** A home's status, for use over a photo. */
export function StatusPill({ status }: { status: HomeStatus }) {
  return (
    <Pill
      tone="photo"
      dotColor={DOT_COLORS[status]}
      label={STATUS_LABELS[status]}
    />
  );
}
