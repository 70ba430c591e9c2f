import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** An empty list means that the user cancelled. */
export type PickResult = LocalFile[] | 'denied';

export interface FilePicker {
  takePhoto(): Promise<PickResult>;
  pickPhotos(maxCount: number): Promise<PickResult>;
  pickFile(mimeTypes: string[]): Promise<PickResult>;
}

const MAX_PHOTO_EDGE = 2_400;
const JPEG_QUALITY = 0.85;

export const filePicker: FilePicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return convertAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system photo picker needs no permission on either platform.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return convertAssets(result);
  },

  async pickFile(mimeTypes) {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes, base64: false });
    const asset = assets?.[0];
    if (!asset) return [];
    const file = { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? '' };
    return [file.mimeType.startsWith('image/') ? await convertPhoto(file.uri, file.name) : file];
  },
};

async function convertAssets({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const photos = [];
  // One at a time, because a decoded photo can take 200 MB.
  for (const asset of assets ?? []) {
    photos.push(await convertPhoto(asset.uri, asset.fileName ?? 'Photo'));
  }
  return photos;
}

/** Converts any image that the phone can decode, HEIC included, to a downsized JPEG. */
async function convertPhoto(uri: string, name: string): Promise<LocalFile> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
    const longEdge = image.width > image.height ? 'width' : 'height';
    const context = ImageManipulator.manipulate(image).resize({ [longEdge]: MAX_PHOTO_EDGE });
    image = await context.renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: jpeg.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
}
