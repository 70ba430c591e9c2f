import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSharing } from '@/adapters/file-sharing';
import { fileStore } from '@/adapters/file-store';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return { uri: file.uri, name, mimeType: 'image/jpeg' };
}

function getSharedFile(): File {
  return new File((shareAsync as jest.Mock).mock.lastCall[0]);
}

test('a calendar file is shared with its content and type', async () => {
  await fileSharing.shareCalendarFile({ name: 'Film night', content: 'BEGIN:VCALENDAR' });

  expect(await getSharedFile().text()).toBe('BEGIN:VCALENDAR');
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});

test("a title's punctuation cannot become a path", async () => {
  await fileSharing.shareCalendarFile({ name: '../Iftar/BBQ', content: '' });

  expect(decodeURI(getSharedFile().uri)).toMatch(/\/shared\/Iftar BBQ\.ics$/);
});

test('a printed PDF is shared under its own name', async () => {
  (printToFileAsync as jest.Mock).mockResolvedValue(createCachedFile('random.pdf', '%PDF'));

  await fileSharing.sharePdf({ name: 'R-004182', html: '<p>Receipt</p>' });

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['R-004182.pdf', '%PDF']);
});

test("a PDF opens in iOS's share sheet or Android's viewer", async () => {
  await fileSharing.openPdf({ name: 'Passport', content: new ArrayBuffer(4) });

  expect(Platform.OS === 'ios' ? shareAsync : startActivityAsync).toHaveBeenCalledTimes(1);
});

test('shared files can be deleted', async () => {
  await fileSharing.shareCalendarFile({ name: 'Film night', content: '' });

  await fileSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test("a file's size is read from disk", async () => {
  expect(await fileStore.getSize(createCachedFile('photo.jpg', '12345'))).toBe(5);
});

test('a kept file outlives its cached original', async () => {
  const original = createCachedFile('photo.jpg', 'pixels');
  const keptFile = await fileStore.keepFile(original);

  new File(original.uri).delete();

  expect(await new File(keptFile.uri).text()).toBe('pixels');
});

test("a kept file is found after the app's directory has moved", async () => {
  const keptFile = await fileStore.keepFile(createCachedFile('photo.jpg', 'pixels'));
  const formerUri = `file:///former-container/kept/${Paths.basename(keptFile.uri)}`;

  expect(fileStore.locateKeptFile({ ...keptFile, uri: formerUri })).toEqual(keptFile);
});

test('kept files can be deleted', async () => {
  const keptFile = await fileStore.keepFile(createCachedFile('photo.jpg', 'pixels'));

  await fileStore.deleteKeptFiles();

  expect(new File(keptFile.uri).exists).toBe(false);
});
