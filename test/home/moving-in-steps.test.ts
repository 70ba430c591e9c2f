import type { IdentityDocument } from '@/api/generated';
import { buildMovingInSteps } from '@/components/home/moving-in-steps';

import { buildCharge } from './builders';
import { buildLease, buildMoveRequest } from '../support/leases';

const DEPOSIT = buildCharge({ kind: 'deposit', amount: 6_000_00 });
const SCHEDULED_MOVE = buildMoveRequest({ status: 'scheduled', scheduledDate: '2027-02-03' });
const DOCUMENTS = (['passport', 'visa', 'emirates_id'] as const).map((type): IdentityDocument => ({
  type,
  status: 'accepted',
  validity: 'valid',
  expiryDate: null,
}));

function buildSteps(progress: Partial<Parameters<typeof buildMovingInSteps>[0]> = {}) {
  return buildMovingInSteps({
    lease: buildLease({ status: 'approved' }),
    moveRequest: null,
    unpaidDeposit: DEPOSIT,
    documents: DOCUMENTS,
    ...progress,
  });
}

test('after approval the deposit and the move-in are open, and the keys are locked', () => {
  const states = buildSteps().map(({ state }) => state);

  expect(states).toEqual(['done', 'done', 'open', 'open', 'locked']);
});

test('the documents step names what is missing', () => {
  const steps = buildSteps({ documents: DOCUMENTS.slice(0, 1) });

  expect(steps[1]?.subtitle).toBe('Still to add: visa, Emirates ID');
});

test('a processing deposit cannot be paid again', () => {
  const steps = buildSteps({ unpaidDeposit: { ...DEPOSIT, status: 'processing' } });

  expect(steps[2]?.payableCharge).toBeUndefined();
});

test('a rejected move-in opens again with its reason', () => {
  const moveRequest = buildMoveRequest({ status: 'rejected', rejectReason: 'No lift that day.' });

  expect(buildSteps({ moveRequest })[3]).toMatchObject({
    state: 'open',
    subtitle: 'Please send it again: No lift that day.',
  });
});

test('a scheduled move-in leaves the keys locked until the deposit is paid', () => {
  expect(buildSteps({ moveRequest: SCHEDULED_MOVE })[4]?.state).toBe('locked');
});

test('missing documents do not lock the keys', () => {
  const steps = buildSteps({
    moveRequest: SCHEDULED_MOVE,
    unpaidDeposit: undefined,
    documents: [],
  });

  expect(steps[4]?.state).toBe('open');
});
