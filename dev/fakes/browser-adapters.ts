import type { DeviceAdapters } from '@/adapters/adapters';
import { filePicker, type LocalFile } from '@/adapters/file-picker';
import { showSuccess } from '@/utils/feedback';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { BrowserMapView } from './browser-map-view';
import { browserPushGateway } from './browser-push-gateway';

/** Stands in for the parts of a phone that a browser lacks. Shared files become downloads. */
export function createBrowserAdapters(): DeviceAdapters {
  return {
    calendar: {
      addEvent: async ({ title }) => showSuccess(`A phone opens its calendar for “${title}”.`),
    },
    DateTimePicker: BrowserDateTimePicker,
    filePicker,
    fileSharing: {
      shareCalendarFile: async ({ name, content }) => downloadFile(`${name}.ics`, content),
      sharePdf: async ({ name, html }) => downloadFile(`${name}.html`, html),
      openPdf: async ({ name, content }) => downloadFile(`${name}.pdf`, content),
      deleteSharedFiles: async () => undefined,
    },
    fileStore: {
      getSize: async (file) => (await readBlob(file)).size,
      toFormPart: async (file) => new File([await readBlob(file)], file.name),
      keepFile: async (file) => ({ ...file, uri: await readDataUrl(await readBlob(file)) }),
      locateKeptFile: (file) => file,
      deleteKeptFiles: async () => undefined,
    },
    MapView: BrowserMapView,
    pushGateway: browserPushGateway,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
  };
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

function downloadFile(fileName: string, content: BlobPart) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}
