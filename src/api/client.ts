import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError } from 'axios';

import { RefusedRequestError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ClientOptions {
  apiUrl: string;
  token?: string;
  onUnauthenticated?: () => void;
}

export function requireOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new RefusedRequestError('offline');
  }
}

export function configureApiClient({
  apiUrl,
  token,
  onUnauthenticated,
}: ClientOptions): void {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.request.use(request => {
    requireOnline();
    return request;
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for a token that has since been replaced must not end the new session.
    const isCurrentToken = client.getConfig().auth === token;
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      isCurrentToken
    ) {
      onUnauthenticated?.();
    }
    throw error;
  });
  client.setConfig({ axios: instance, baseURL: apiUrl, auth: token });
}
