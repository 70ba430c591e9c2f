import { expectText, fillField, pressButton, selectTab } from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

async function createEnquiry() {
  const { leaseId, resident, staff } = await createNeighbourhood();
  const { id } = await runScenario<{ id: string }>('enquiries/create_answered_enquiry', {
    leaseId,
  });
  return { id, resident, staff };
}

test('enquiries @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/enquiries' });
  await captureScreen(page, 'enquiries');
  await pressButton(page, /^Proof of address/);
  await captureScreen(page, 'enquiry-closed');
  await pressButton(page, 'New enquiry');
  await captureScreen(page, 'enquiry-new');
});

test('enquiry @main', async ({ openApp }) => {
  const { id, resident } = await createEnquiry();
  const page = await openApp(resident, { path: `/enquiries/${id}` });
  await captureScreen(page, 'enquiry');
  await page.route('**/messages', (route) => route.abort());
  await fillField(page, 'Write a message', 'Thank you!');
  await pressButton(page, 'Send message');
  await expectText(page, 'Not sent.');
  await captureScreen(page, 'enquiry-not-sent');
  await pressButton(page, 'Close enquiry');
  await captureScreen(page, 'enquiry-close');
});

test('first enquiry', async ({ openApp }) => {
  const { prospect } = await createNeighbourhood();
  const page = await openApp(prospect, { path: '/enquiries' });
  await captureScreen(page, 'enquiries-empty');
  await pressButton(page, 'Ask a question');
  await pressButton(page, 'Send enquiry');
  await captureScreen(page, 'enquiry-new-invalid');
});

test('staff enquiries @main', async ({ openApp }) => {
  const page = await openApp('noura', { path: '/staff/enquiries' });
  await captureScreen(page, 'staff-enquiries');
  await pressButton(page, /^Can I install/);
  await captureScreen(page, 'staff-enquiry');
});

test('enquiries states', async ({ openApp }) => {
  const { id, resident } = await createEnquiry();
  await captureDataStates(openApp, { name: 'enquiries', subject: resident, path: '/enquiries' });
  const path = `/enquiries/${id}`;
  await captureDataStates(openApp, { name: 'enquiry', subject: resident, path });
});

test('staff enquiries states', async ({ openApp }) => {
  const { id, staff } = await createEnquiry();
  const path = '/staff/enquiries';
  const page = await openApp(staff, { path });
  await selectTab(page, 'Closed');
  await captureScreen(page, 'staff-enquiries-empty');
  await captureDataStates(openApp, { name: 'staff-enquiries', subject: 'noura', path });
  await captureDataStates(openApp, {
    name: 'staff-enquiry',
    subject: staff,
    path: `${path}/${id}`,
  });
});
