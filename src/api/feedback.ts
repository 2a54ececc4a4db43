import {
  createFeedbackMutation,
  listFeedbackInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import { useApiMutation } from './useApiMutation';

export function useFeedback(homeId: string) {
  const request = { path: { homeId } };
  return usePagedQuery(listFeedbackInfiniteOptions(request), request);
}

export function useCreateFeedback() {
  return useApiMutation(createFeedbackMutation(), ['viewings']);
}
