import { APPROVED_LEASE, buildUnitDetail, UNIT } from './builders';
import { api, buildErrorBody, buildPage, getSentBodies } from '../support/api';
import { pickDate, pressControl, renderApp, screen, setOffline } from '../support/render-app';
import { PROSPECT } from '../support/users';

test('a unit opened from the search shows before its response arrives', async () => {
  api.onGet('/units').reply(200, buildPage([UNIT]));
  api.onGet('/units/unit').reply(() => new Promise(() => undefined));
  await renderApp('/units', { user: PROSPECT });

  await pressControl(/^B-1204/);

  expect(screen.getByText('2-bedroom, B-1204')).toBeOnTheScreen();
});

test('a unit with photos counts them', async () => {
  api.onGet('/units/unit').reply(200, buildUnitDetail({ photoKeys: ['first', 'second'] }));

  await renderApp('/units/unit', { user: PROSPECT });

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
});

test('an application for another unit replaces Apply', async () => {
  const openApplication = { ...APPROVED_LEASE, unit: { ...UNIT, id: 'other', code: 'A-905' } };
  api.onGet('/units/unit').reply(200, buildUnitDetail({ openApplication }));

  await renderApp('/units/unit', { user: PROSPECT });

  expect(await screen.findByText(/already applied for A-905/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('the application sends the chosen terms', async () => {
  api.onGet('/units/unit').reply(200, buildUnitDetail());
  await renderApp('/units/unit', { user: PROSPECT });

  await pressControl('2', 'radio');
  await pressControl('Apply');
  await pickDate('Lease starts', '2027-02-01T08:00:00Z');
  await pressControl('Increase occupants');
  await pressControl('Submit application');

  expect(getSentBodies('post', '/applications')).toEqual([
    { unitId: 'unit', startDate: '2027-02-01', instalments: 2, occupants: 2 },
  ]);
});

test('a refused start date shows its message', async () => {
  const message = 'Choose a start date from 12 Jan 2027 to 12 Apr 2027.';
  api.onGet('/units/unit').reply(200, buildUnitDetail());
  api.onPost('/applications').reply(400, buildErrorBody(message, { startDate: message }));
  await renderApp('/units/unit/apply', { user: PROSPECT });

  await pressControl('Submit application');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offline, the application cannot be submitted', async () => {
  api.onGet('/units/unit').reply(200, buildUnitDetail());
  await renderApp('/units/unit/apply', { user: PROSPECT });
  const submitButton = await screen.findByRole('button', { name: 'Submit application' });

  await setOffline();

  expect(submitButton).toBeDisabled();
});
