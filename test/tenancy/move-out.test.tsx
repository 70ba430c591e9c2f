import { findIbanProblem } from '@/components/move-out/iban';

import { buildLeaseDetail, buildMoveOut, buildSettlement } from './builders';
import { api, getSentBodies } from '../support/api';
import { fillField, pickDate, pressControl, renderApp, screen } from '../support/render-app';

const IBAN = 'AE070331234567890123456';

async function giveNotice(vacatingTime: string) {
  api.onGet('/leases/lease-1').reply(200, buildLeaseDetail());
  api.onPost('/leases/lease-1/move-out').reply(201, buildMoveOut());
  await renderApp('/leases/lease-1/move-out');
  await pickDate('Vacating date', vacatingTime);
  await fillField('Refund IBAN', IBAN);
  await pressControl('Give notice');
}

test.each([
  ['ae07 0331 2345 6789 0123 456', null],
  ['AE٠٧٠٣٣١٢٣٤٥٦٧٨٩٠١٢٣٤٥٦', null],
  ['AE070331234567890123465', 'That IBAN looks mistyped. Please check each digit.'],
  ['GB82WEST12345698765432', 'Enter a UAE IBAN: AE followed by 21 digits.'],
])('the problem with IBAN %s is %s', (text, expected) => {
  expect(findIbanProblem(text)).toBe(expected);
});

test('a date exactly 30 days ahead is sent', async () => {
  await giveNotice('2027-02-10T08:00:00Z');

  expect(getSentBodies('post', '/leases/lease-1/move-out')).toEqual([
    { vacatingDate: '2027-02-10', iban: IBAN },
  ]);
});

test('a date 29 days ahead is refused at its field', async () => {
  await giveNotice('2027-02-09T08:00:00Z');

  expect(
    screen.getByText("We need 30 days' notice. Choose 10 Feb 2027 or later."),
  ).toBeOnTheScreen();
});

test('a rejected notice shows its reason above the form', async () => {
  const moveOut = buildMoveOut({ status: 'rejected', rejectReason: 'The IBAN is not yours.' });
  api.onGet('/leases/lease-1').reply(200, buildLeaseDetail({ moveOut }));

  await renderApp('/leases/lease-1/move-out');

  expect(await screen.findByText(/The IBAN is not yours/)).toBeOnTheScreen();
});

test('a settlement says when its refund was sent', async () => {
  const settlement = buildSettlement({ refundSentAt: '2027-01-11T09:00:00+04:00' });
  const moveOut = buildMoveOut({ status: 'completed', settlement });
  api.onGet('/leases/lease-1').reply(200, buildLeaseDetail({ moveOut }));

  await renderApp('/leases/lease-1/move-out');

  expect(
    await screen.findByText('We sent your refund of AED 56,150.00 on 11 Jan 2027.'),
  ).toBeOnTheScreen();
});
