import type { Session } from '@/api/generated';

import { API_ORIGIN } from './origins';

async function postJson<Result>(path: string, body: object = {}): Promise<Result> {
  const response = await fetch(`${API_ORIGIN}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    const text = (await response.text()).slice(0, 2_000);
    throw new Error(`POST ${path} returned ${response.status}: ${text}`);
  }
  return response.json();
}

/** Calls a function of server/dev/scenarios, named as "news/create_event". */
export function runScenario<Result>(name: string, options?: object): Promise<Result> {
  return postJson(`/dev/scenarios/${name}`, options);
}

export interface Neighbourhood {
  communityId: string;
  communityName: string;
  leaseId: string;
  resident: string;
  neighbour: string;
  prospect: string;
  staff: string;
}

export function createNeighbourhood(options?: { residentName: string }) {
  return runScenario<Neighbourhood>('base/create_neighbourhood', options);
}

export async function createSession(subject: string): Promise<Session> {
  const { nonce } = await postJson<{ nonce: string }>('/api/v1/auth/challenge');
  const idToken = await postJson<object>('/dev/oidc/token', { subject, nonce });
  return postJson('/api/v1/auth/sign-in', idToken);
}
