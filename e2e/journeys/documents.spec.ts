import {
  chooseFiles,
  expectText,
  fillField,
  getButton,
  getImagePath,
  pickDate,
  pressButton,
} from '../support/actions';
import { buildPdf, getDateInYears } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood } from '../support/server';

test('a 12 MB PDF is refused before sending, with the limit @tenancy @check-11', async ({
  openApp,
}) => {
  const { resident } = await createNeighbourhood();
  const page = await openApp(resident, { path: '/documents' });
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/media')) uploadUrls.push(request.url());
  });

  await pressButton(page, /^Passport, /);
  await chooseFiles(page, 'Choose a file', buildPdf('Passport.pdf', 12 * 1024 * 1024));

  await expectText(page, 'This file is 12 MB. The limit is 10 MB.');
  expect(uploadUrls).toEqual([]);
});

test('a rejected document shows the reason, and its replacement is accepted @tenancy', async ({
  openApp,
}) => {
  const { resident, staff } = await createNeighbourhood();
  const residentPage = await openApp(resident, { path: '/documents' });
  const staffPage = await openApp(staff, { path: '/staff/queue' });

  await pressButton(residentPage, /^Visa, /);
  await chooseFiles(residentPage, 'Choose a photo', getImagePath('notice-water'));
  await pickDate(residentPage, 'Expiry date', getDateInYears(2));
  await pressButton(residentPage, 'Send for review');
  await expect(getButton(residentPage, /^Visa, .*In review$/)).toBeVisible();

  await pressButton(staffPage, /^Visa, /);
  await pressButton(staffPage, 'Reject');
  await fillField(staffPage, 'Reason', 'This is not a visa.');
  await pressButton(staffPage, 'Reject document');

  await pressButton(residentPage, 'Visa, This is not a visa., Rejected');
  await pressButton(residentPage, 'Upload another');
  await chooseFiles(residentPage, 'Choose a file', buildPdf('تأشيرة الإقامة.pdf'));
  await pickDate(residentPage, 'Expiry date', getDateInYears(2));
  await pressButton(residentPage, 'Send for review');
  await expect(getButton(residentPage, /^Visa, .*In review$/)).toBeVisible();

  await pressButton(staffPage, /^Visa, /);
  await expectText(staffPage, 'تأشيرة الإقامة.pdf');
  await pressButton(staffPage, 'Accept');

  await expect(getButton(residentPage, /^Visa, .*Accepted$/)).toBeVisible();
});
