import {
  createSavedSearchMutation,
  deleteSavedSearchMutation,
  listSavedSearchesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import { useApiMutation } from './useApiMutation';

export function useSavedSearches() {
  return usePagedQuery(listSavedSearchesInfiniteOptions(), {});
}

export function useCreateSavedSearch() {
  return useApiMutation(createSavedSearchMutation(), ['saved']);
}

export function useDeleteSavedSearch() {
  return useApiMutation(deleteSavedSearchMutation(), ['saved']);
}
