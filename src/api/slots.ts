import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  createSlotMutation,
  createSlotSeriesMutation,
  deleteDaySlotsMutation,
  deleteSlotMutation,
  getScheduleOptions,
} from './generated/@tanstack/react-query.gen';
import { createSlotSeries } from './generated/sdk.gen';
import type { SeriesRequest } from './generated/types.gen';
import type { QueryGroup } from './queryGroups';
import { keepPreviousDataOnline } from './queryStatus';
import { useApiMutation } from './useApiMutation';

const SLOT_GROUPS: QueryGroup[] = ['viewings', 'homes', 'browse'];

/** The server selects the day with slots that is nearest to `date`. */
export function useSchedule(homeId: string, date?: string) {
  return useQuery({
    ...getScheduleOptions({ path: { homeId }, query: { date } }),
    placeholderData: keepPreviousDataOnline,
  });
}

export function useSeriesPreview(
  homeId: string,
  series: SeriesRequest,
  isEnabled: boolean,
) {
  return useQuery({
    queryKey: ['seriesPreview', homeId, series],
    queryFn: async ({ signal }) =>
      (
        await createSlotSeries({
          path: { homeId },
          body: { ...series, dryRun: true },
          signal,
        })
      ).data,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
  });
}

export function useCreateSlot() {
  return useApiMutation(createSlotMutation(), SLOT_GROUPS);
}

export function useCreateSlotSeries() {
  return useApiMutation(createSlotSeriesMutation(), SLOT_GROUPS);
}

export function useDeleteSlot() {
  return useApiMutation(deleteSlotMutation(), SLOT_GROUPS);
}

export function useDeleteDaySlots() {
  return useApiMutation(deleteDaySlotsMutation(), SLOT_GROUPS);
}
