import { dehydrate, QueryClient } from '@tanstack/react-query';

import { createPersistOptions } from '@/queries/persistence';
import { startSession } from '@/stores/session-store';

import { RESIDENT, STAFF } from '../support/users';

async function persistAndRestore(queryClient: QueryClient) {
  const { persister } = createPersistOptions(RESIDENT.id);
  await persister.removeClient();
  await persister.persistClient({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) });
  queryClient.clear();
  return (await persister.restoreClient())?.clientState.queries;
}

beforeEach(() => startSession({ access: 'a', refresh: 'r', user: RESIDENT }));

test('only the first two pages of a long list are persisted', async () => {
  const queryClient = new QueryClient();
  const pageNumbers = Array.from({ length: 50 }, (_, index) => index + 1);
  queryClient.setQueryData(['feed'], { pages: pageNumbers, pageParams: pageNumbers });

  const queries = await persistAndRestore(queryClient);

  expect(queries?.[0]?.state.data).toEqual({ pages: [1, 2], pageParams: [1, 2] });
});

test('at most 60 queries are persisted', async () => {
  const queryClient = new QueryClient();
  for (let index = 0; index < 100; index++) queryClient.setQueryData(['post', index], index);

  expect(await persistAndRestore(queryClient)).toHaveLength(60);
});

test('nothing is persisted once another account is signed in', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['home'], 'Layla');
  startSession({ access: 'a', refresh: 'r', user: STAFF });

  expect(await persistAndRestore(queryClient)).toBeUndefined();
});
