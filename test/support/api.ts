import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/api/client';

/** Answers the app's requests. A request with no handler gets a 404. */
export const api = new MockAdapter(httpClient);

afterEach(() => api.reset());

export function buildPage<Row>(results: Row[], nextPage: number | null = null) {
  return { count: results.length, nextPage, results };
}

export function buildErrorBody(message: string, fieldErrors: Record<string, string> = {}) {
  return { code: 'refused', message, fieldErrors };
}

/** Returns the JSON bodies of the requests sent to `url`. */
export function getSentBodies(method: 'post' | 'put' | 'patch', url: string): unknown[] {
  return api.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}
