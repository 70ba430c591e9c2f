import type { DocumentSlot } from '@/api/generated';

import { buildDocument, buildSlot } from './builders';
import { api, getSentBodies } from '../support/api';
import { createFakeAdapters } from '../support/fake-adapters';
import { pickDate, pressControl, renderApp, screen, setOffline } from '../support/render-app';

const PDF_FILE = { uri: 'file:///visa.pdf', name: 'Visa.pdf', mimeType: 'application/pdf' };

async function renderDocuments(slot: DocumentSlot = buildSlot()) {
  const adapters = createFakeAdapters();
  adapters.filePicker.pickFile.mockResolvedValue([PDF_FILE]);
  api.onGet('/documents').reply(200, [slot]);
  return renderApp('/documents', { adapters });
}

async function chooseVisaFile() {
  await pressControl(/^Visa, /);
  await pressControl('Choose a file');
}

async function submitVisa() {
  await chooseVisaFile();
  await pickDate('Expiry date', '2029-03-02T20:00:00Z');
  await pressControl('Send for review');
}

test.each([
  ['expiring', '2027-02-01', /Your visa expires in 21 days\./],
  ['expiring', '2027-01-11', /Your visa expires today\./],
  ['expired', '2027-01-10', /Your visa expired on 10 Jan 2027\./],
] as const)('an %s visa dated %s shows a warning', async (validity, expiryDate, expectedText) => {
  await renderDocuments(buildSlot({ governingDocument: buildDocument({ validity, expiryDate }) }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an identity document is not uploaded without an expiry date', async () => {
  await renderDocuments();
  await chooseVisaFile();

  await pressControl('Send for review');

  expect(screen.getByText('Choose the expiry date shown on the document.')).toBeOnTheScreen();
  expect(api.history.post).toEqual([]);
});

test('a failed upload is retried with the same expiry date', async () => {
  api.onPost('/media').replyOnce(500).onPost('/media').reply(201, { fileKey: 'file-1' });
  api.onPost('/documents').reply(201, buildDocument({ status: 'pending' }));
  await renderDocuments();
  await submitVisa();

  await pressControl('Retry Visa');

  expect(getSentBodies('post', '/documents')).toEqual([
    { type: 'visa', leaseId: null, expiryDate: '2029-03-03', fileKey: 'file-1' },
  ]);
});

test('a retry after a failed submission does not upload the file again', async () => {
  api.onPost('/media').reply(201, { fileKey: 'file-1' });
  api.onPost('/documents').timeout();
  await renderDocuments();
  await submitVisa();

  await pressControl('Retry Visa');

  expect(api.history.post.map(({ url }) => url)).toEqual(['/media', '/documents', '/documents']);
});

test('a denied camera is explained beside the offer of a file', async () => {
  const { adapters } = await renderDocuments();
  adapters.filePicker.takePhoto.mockResolvedValue('denied');
  await pressControl(/^Visa, /);

  await pressControl('Take a photo');

  expect(await screen.findByText(/needs your permission/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test("a PDF opens in the phone's viewer", async () => {
  api.onGet('/media/file-1').reply(200, new ArrayBuffer(8));
  const { adapters } = await renderDocuments(buildSlot({ governingDocument: buildDocument() }));
  await pressControl(/^Visa, /);

  await pressControl('View, Visa.pdf');

  expect(adapters.fileSharing.openPdf).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Visa' }),
  );
});

test('offline, no file source is offered', async () => {
  await renderDocuments();
  await screen.findByText('Visa');
  await setOffline();

  await pressControl(/^Visa, /);

  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});
