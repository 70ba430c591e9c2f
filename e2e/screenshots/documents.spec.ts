import {
  chooseFiles,
  expectText,
  fillField,
  getImagePath,
  pickDate,
  pressButton,
} from '../support/actions';
import { captureDataStates, captureScreen } from '../support/capture';
import { buildPdf, getDateInYears } from '../support/documents';
import { test } from '../support/fixtures';
import { createNeighbourhood, runScenario } from '../support/server';

async function createPendingDocument(type: string) {
  const { resident, staff } = await createNeighbourhood();
  const { id } = await runScenario<{ id: string }>('account/create_document', {
    subject: resident,
    type,
    status: 'pending',
  });
  return { staff, path: `/staff/documents/${id}` };
}

test('documents @main', async ({ openApp }) => {
  const page = await openApp('layla', { path: '/documents' });
  await captureScreen(page, 'documents');
  await pressButton(page, /^Visa, /);
  await captureScreen(page, 'documents-actions');
  await pressButton(page, /^View, /);
  await captureScreen(page, 'documents-viewer');
});

test('documents states', async ({ openApp }) => {
  await captureDataStates(openApp, { name: 'documents', subject: 'james', path: '/documents' });
  const page = await openApp('ana', { path: '/documents' });
  await pressButton(page, /^Emirates ID, /);
  await captureScreen(page, 'documents-rejected');
});

test('document upload', async ({ openApp }) => {
  const { prospect } = await createNeighbourhood();
  const page = await openApp(prospect, { path: '/documents' });
  await captureScreen(page, 'documents-empty');
  await pressButton(page, /^Visa, /);
  await captureScreen(page, 'documents-upload-source');
  await chooseFiles(page, 'Choose a file', buildPdf('Visa.pdf', 12 * 1024 * 1024));
  await expectText(page, 'The limit is 10 MB');
  await captureScreen(page, 'documents-upload-too-large');
  await chooseFiles(page, 'Choose a photo', getImagePath('notice-water'));
  await pressButton(page, 'Send for review');
  await captureScreen(page, 'documents-upload-expiry-invalid');

  await page.route('**/media', () => undefined);
  const upload = page.waitForRequest('**/media');
  await pickDate(page, 'Expiry date', getDateInYears(2));
  await pressButton(page, 'Send for review');
  await upload;
  await captureScreen(page, 'documents-upload-progress');

  await page.route('**/media', (route) => route.abort());
  await pressButton(page, /^Other document, /);
  await chooseFiles(page, 'Choose a file', buildPdf('Salary certificate.pdf'));
  await expectText(page, 'Other document not sent');
  await captureScreen(page, 'documents-upload-failed');
});

test('document review @main', async ({ openApp }) => {
  const { staff, path } = await createPendingDocument('emirates_id');
  const page = await openApp(staff, { path });
  await captureScreen(page, 'document-review');
  await pressButton(page, 'Reject');
  await fillField(page, 'Reason', 'The glare hides the expiry date. Please take it again.');
  await captureScreen(page, 'document-review-reject');
  await pressButton(page, 'Reject document');
  await expectText(page, 'Emirates ID rejected');
  await page.goto(path);
  await expectText(page, 'History');
  await captureScreen(page, 'document-review-decided');
});

test('document review states', async ({ openApp }) => {
  const { staff, path } = await createPendingDocument('other');
  await captureDataStates(openApp, { name: 'document-review', subject: staff, path });
  const page = await openApp('omar', { path });
  await expectText(page, 'no longer available');
  await captureScreen(page, 'document-review-not-found');
});
