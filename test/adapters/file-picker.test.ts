import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { filePicker } from '@/adapters/file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null };

function mockPhoto(width: number, height: number) {
  const image = { width, height, saveAsync: async () => ({ uri: 'file:///converted.jpg' }) };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC' }],
  });
  return context;
}

test('a denied camera is not launched', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await filePicker.takePhoto()).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled camera gives no files', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (launchCameraAsync as jest.Mock).mockResolvedValue(CANCELLED);

  expect(await filePicker.takePhoto()).toEqual([]);
});

test('a HEIC photo becomes a JPEG', async () => {
  mockPhoto(800, 600);

  expect(await filePicker.pickPhotos(1)).toEqual([
    { uri: 'file:///converted.jpg', name: 'IMG_1.jpg', mimeType: 'image/jpeg' },
  ]);
});

test.each([
  [8_064, 6_048, [[{ width: 2_400 }]]],
  [6_048, 8_064, [[{ height: 2_400 }]]],
  [800, 600, []],
])('a %d by %d photo is resized with %j', async (width, height, expectedCalls) => {
  const context = mockPhoto(width, height);

  await filePicker.pickPhotos(1);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('the gallery is limited to the remaining count', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue(CANCELLED);

  await filePicker.pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a PDF keeps its Arabic name', async () => {
  const pdf = { uri: 'file:///1.pdf', name: 'جواز السفر.pdf', mimeType: 'application/pdf' };
  (getDocumentAsync as jest.Mock).mockResolvedValue({ assets: [pdf] });

  expect(await filePicker.pickFile(['application/pdf'])).toEqual([pdf]);
});

test('a photo that cannot be decoded rejects', async () => {
  mockPhoto(1, 1).renderAsync = () => Promise.reject(new Error('Could not decode'));

  await expect(filePicker.pickPhotos(1)).rejects.toThrow('Could not decode');
});
