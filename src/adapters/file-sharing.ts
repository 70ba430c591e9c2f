import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Each `name` is a file name without its extension. */
export interface FileSharing {
  shareCalendarFile(file: { name: string; content: string }): Promise<void>;
  sharePdf(file: { name: string; html: string }): Promise<void>;
  /** Hands a PDF to the phone's viewer. */
  openPdf(file: { name: string; content: ArrayBuffer }): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CALENDAR_TYPE = { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' };
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const MAX_NAME_LENGTH = 50;

export const fileSharing: FileSharing = {
  async shareCalendarFile({ name, content }) {
    await shareAsync(writeFile(name, 'ics', content).uri, CALENDAR_TYPE);
  },

  async sharePdf({ name, html }) {
    const printedFile = new File((await printToFileAsync({ html })).uri);
    const file = writeFile(name, 'pdf', await printedFile.bytes());
    printedFile.delete();
    await shareAsync(file.uri, PDF_TYPE);
  },

  async openPdf({ name, content }) {
    const file = writeFile(name, 'pdf', new Uint8Array(content));
    // iOS previews a PDF from its share sheet. Android's share sheet lists no viewers.
    if (Platform.OS === 'ios') return shareAsync(file.uri, PDF_TYPE);
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: PDF_TYPE.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function writeFile(name: string, extension: string, content: string | Uint8Array): File {
  const words = name.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim();
  const safeName = Array.from(words).slice(0, MAX_NAME_LENGTH).join('') || 'Fareej';
  const file = new File(getSharedDirectory(), `${safeName}.${extension}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
