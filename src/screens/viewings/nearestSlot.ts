import type { Slot } from '../../api/generated/types.gen';
import { formatDateTime } from '../../utils/dates';

export function describeNearestSlot(takenSlot: Slot, slots: Slot[]): string {
  const getDistance = (slot: Slot) =>
    Math.abs(Date.parse(slot.startsAt) - Date.parse(takenSlot.startsAt));
  const [nearest] = slots
    .filter(
      slot => slot.id !== takenSlot.id && slot.allowedActions.includes('book'),
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (!nearest) {
    return 'Try another day, or suggest a time.';
  }
  return `${nearest.date === takenSlot.date ? nearest.startTime : formatDateTime(nearest.startsAt)} is the nearest free time.`;
}
