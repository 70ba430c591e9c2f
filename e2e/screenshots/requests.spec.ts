import {
  chooseFiles,
  expectText,
  fillField,
  getImagePath,
  getSheet,
  pressButton,
  selectOption,
  selectTab,
  setOffline,
} from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

const LONG_NAME = 'عبد الرحمن بن محمد بن راشد المنصوري';

function createTicket(options: { leaseId: string; status?: string }) {
  return runScenario<{ id: string }>('tickets/create_ticket', options);
}

test('requests @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/requests' });
  await captureScreen(page, 'requests');
  await pressButton(page, /^Plumbing, Request/);
  await captureScreen(page, 'request');
  await pressButton(page, /^Progress/);
  await captureScreen(page, 'request-history');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');
  await pressButton(page, /^Electrical, Request/);
  await selectOption(page, '4 stars');
  await captureScreen(page, 'request-resolved');
  await pressButton(page, 'Not fixed');
  await captureScreen(page, 'request-not-fixed');
});

test('past requests', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/requests' });
  await selectTab(page, 'Past');
  await captureScreen(page, 'requests-past');
  await pressButton(page, /^AC, Request/);
  await captureScreen(page, 'request-closed');
  await pressButton(page, 'Back');
  await pressButton(page, /^Common area, Request/);
  await captureScreen(page, 'request-cancelled');
});

test('requests states', async ({ openApp }) => {
  await captureDataStates(openApp, { name: 'requests', subject: 'layla', path: '/requests' });
  await captureScreen(await openApp('hamad', { path: '/requests' }), 'requests-no-home');
});

test('request states', async ({ openApp }) => {
  const { leaseId, resident } = await createNeighbourhood();
  const path = `/requests/${(await createTicket({ leaseId })).id}`;
  await captureDataStates(openApp, { name: 'request', subject: resident, path });
});

test('new request @main', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/requests' });
  await captureScreen(page, 'requests-empty');
  await pressButton(page, 'New request');
  await pressButton(page, 'Send request');
  await captureScreen(page, 'request-new-invalid');
  await selectOption(page, 'Plumbing');
  await fillField(page, 'Describe the problem', 'The kitchen tap has been dripping all night.');
  await pressButton(page, 'Add photos');
  await chooseFiles(page, 'Choose photos', ['bathroom-1', 'kitchen-1'].map(getImagePath));
  await expectText(page, '2 / 5');
  await selectOption(page, 'Morning');
  await captureScreen(page, 'request-new');
  await pressButton(page, 'Send request');
  await expectText(page, 'Cancel request');
  await captureScreen(page, 'request-sent');
  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'request-cancel');
});

test('request draft', async ({ openApp }) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/requests' });
  await pressButton(page, 'New request');
  await selectOption(page, 'Pests');
  await fillField(page, 'Describe the problem', 'Ants are coming in under the window.');
  await pressButton(page, 'Add photos');
  await chooseFiles(page, 'Choose photos', getImagePath('kitchen-2'));
  await expectText(page, '1 / 5');
  await page.route('**/api/v1/media', (route) => route.abort());
  await pressButton(page, 'Send request');
  await expectText(page, "A photo didn't upload");
  await captureScreen(page, 'request-new-photo-failed');
  await setOffline(page);
  await captureScreen(page, 'request-new-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'requests-draft');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'request-new-discard');
});

test('staff tickets @main', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/tickets' });
  await captureScreen(page, 'staff-tickets');
  await pressButton(page, 'To do');
  await captureScreen(page, 'staff-tickets-status');
  await selectOption(page, 'In progress');
  await pressButton(page, /^Plumbing, Layla/);
  await captureScreen(page, 'staff-ticket');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('chimney');
  await expectText(page, 'No tickets match');
  await captureScreen(page, 'staff-tickets-no-match');
});

test('staff ticket actions', async ({ openApp }) => {
  const { leaseId, staff } = await createNeighbourhood({ residentName: LONG_NAME });
  const page = await openApp(staff, { path: '/staff/tickets' });
  await captureScreen(page, 'staff-tickets-empty');
  await page.goto(`/staff/tickets/${(await createTicket({ leaseId })).id}`);
  await expectText(page, 'Assign someone');
  await captureScreen(page, 'staff-ticket-open');
  await pressButton(page, 'Cancel ticket');
  await captureScreen(page, 'staff-ticket-cancel');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Assign someone/);
  await captureScreen(page, 'staff-ticket-assign');
  await selectOption(page, /^Noura/);
  await pressButton(page, 'Mark resolved');
  await captureScreen(page, 'staff-ticket-resolve');
  await pressButton(getSheet(page), 'Mark resolved');
  await expectText(page, 'Waiting for the resident');
  await captureScreen(page, 'staff-ticket-resolved');
});

test('staff tickets states', async ({ openApp }) => {
  const path = '/staff/tickets';
  await captureDataStates(openApp, { name: 'staff-tickets', subject: 'omar', path });
});

test('staff ticket states', async ({ openApp }) => {
  const { leaseId, staff } = await createNeighbourhood();
  const path = `/staff/tickets/${(await createTicket({ leaseId })).id}`;
  await captureDataStates(openApp, { name: 'staff-ticket', subject: staff, path });
});
