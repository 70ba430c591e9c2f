import type { MoveInPlan, MoveRequest } from '@/api/generated';

import {
  APPROVED_LEASE,
  buildStaffMoveIn,
  KEY_COLLECTION_WINDOW,
  SCHEDULED_MOVE_IN,
} from './builders';
import { api, getSentBodies } from '../support/api';
import { pressControl, renderApp, screen } from '../support/render-app';
import { PROSPECT, STAFF } from '../support/users';

function renderMoveIn(moveRequest: MoveRequest | null) {
  const plan: MoveInPlan = {
    lease: APPROVED_LEASE,
    deposit: { id: 'deposit', status: 'paid' },
    moveRequest,
    keyCollectionWindow: KEY_COLLECTION_WINDOW,
  };
  api.onGet('/leases/lease/move-in').reply(200, plan);
  return renderApp('/leases/lease/move-in', { user: PROSPECT });
}

test('a move-in is not sent without the acknowledgement', async () => {
  await renderMoveIn(null);

  await pressControl(/electricity and water/, 'checkbox');
  await pressControl('Request move-in');

  expect(await screen.findByText("Confirm that you've signed the contract.")).toBeOnTheScreen();
  expect(getSentBodies('post', '/leases/lease/move-in')).toEqual([]);
});

test('a rejected move-in shows its reason above a new form', async () => {
  await renderMoveIn({ ...SCHEDULED_MOVE_IN, status: 'rejected', rejectReason: 'We are closed.' });

  expect(await screen.findByText(/We are closed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request move-in' })).toBeEnabled();
});

test('keys cannot be handed over while the deposit is due', async () => {
  const review = buildStaffMoveIn({ deposit: { id: 'deposit', status: 'due' } });
  api.onGet('/staff/move-ins/move-in').reply(200, review);

  await renderApp('/staff/move-ins/move-in', { user: STAFF });

  expect(await screen.findByRole('button', { name: 'Hand over keys' })).toBeDisabled();
});

test('a handover before the start date is confirmed as early', async () => {
  api.onGet('/staff/move-ins/move-in').reply(200, buildStaffMoveIn());
  await renderApp('/staff/move-ins/move-in', { user: STAFF });

  await pressControl('Hand over keys');
  await pressControl('Hand over early');

  expect(getSentBodies('post', '/staff/move-ins/move-in/hand-over')).toEqual([
    { isEarlyConfirmed: true },
  ]);
});
