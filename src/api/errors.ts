import { isAxiosError } from 'axios';

import { ERROR_MESSAGES, type AppErrorCode } from '../constants/errorMessages';
import { zError } from './generated/zod.gen';

/** A request that the app refused without sending it. */
export class RefusedRequestError extends Error {
  constructor(readonly code: AppErrorCode) {
    super(`Request refused with code=${code}`);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof RefusedRequestError) {
    return error.code;
  }
  if (!isAxiosError(error)) {
    return 'internal_error';
  }
  if (!error.response) {
    return 'unreachable';
  }
  return (
    zError.safeParse(error.response.data).data?.code ?? 'service_unavailable'
  );
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

/** True when the server says that the account may not see the resource, so a retry cannot help. */
export function isAccessError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.response?.status === 403 || error.response?.status === 404)
  );
}
