import { api } from '../support/api';
import { advanceTime, fillField, pressControl, renderApp, screen } from '../support/render-app';

test("an emergency contact's name needs a mobile number", async () => {
  await renderApp('/profile');
  await fillField("Contact's name", 'Samir Haddad');

  await pressControl('Save');

  expect(screen.getByText("Add your contact's mobile number.")).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  api.onPatch('/me').reply(500);
  await renderApp('/profile');
  await fillField('Full name', 'Layla Saleh');

  await pressControl('Save');

  expect(screen.getByText(/The problem is on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Layla Saleh');
});

test('a failed list of countries offers a retry', async () => {
  api.onGet('/countries').reply(500);
  await renderApp('/profile');
  await advanceTime(2_000);
  api.onGet('/countries').reply(200, [{ code: 'JO', name: 'Jordan' }]);

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /^Nationality, / })).toBeOnTheScreen();
});
