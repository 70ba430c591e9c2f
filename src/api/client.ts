import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { ApiError, toApiError } from '@/api/api-error';
import { config } from '@/constants/config';
import { clearSession, setAccessToken, useSessionStore } from '@/stores/session-store';

const REQUEST_TIMEOUT_MS = 15_000;

export const API_BASE_URL = `${config.apiUrl}/api/v1`;

export const httpClient = axios.create({
  baseURL: API_BASE_URL,
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

let pendingRefresh: Promise<void> | null = null;

/** Sends each generated API call. It rejects with an ApiError. */
export async function sendRequest<Result>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const options = { ...request, ...overrides };
  const refreshToken = useSessionStore.getState().session?.refresh;
  try {
    return await sendWithAccessToken<Result>(options);
  } catch (error) {
    const isUnauthorized = error instanceof ApiError && error.status === 401;
    if (!isUnauthorized || !isCurrentSession(refreshToken)) throw error;
    await renewAccessToken();
    return sendWithAccessToken<Result>(options);
  }
}

/** Concurrent callers share one request. A refused refresh token ends the session. */
export function renewAccessToken(): Promise<void> {
  pendingRefresh ??= requestAccessToken().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

export function buildAuthorizationHeader(accessToken: string | undefined): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

async function sendWithAccessToken<Result>(options: AxiosRequestConfig): Promise<Result> {
  const authorization = buildAuthorizationHeader(useSessionStore.getState().session?.access);
  try {
    const headers = { ...options.headers, ...authorization };
    return (await httpClient.request<Result>({ ...options, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

async function requestAccessToken(): Promise<void> {
  const refresh = useSessionStore.getState().session?.refresh;
  try {
    const response = await httpClient.post<{ access: string }>('/auth/refresh', { refresh });
    if (isCurrentSession(refresh)) setAccessToken(response.data.access);
  } catch (error) {
    const isRefused = isAxiosError(error) && error.response?.status === 401;
    if (isRefused && isCurrentSession(refresh)) clearSession();
    throw toApiError(error);
  }
}

/** A response can arrive after a sign-out, when another account is signed in. */
function isCurrentSession(refreshToken: string | undefined): boolean {
  return refreshToken !== undefined && refreshToken === useSessionStore.getState().session?.refresh;
}
