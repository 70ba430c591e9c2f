import { TextInput } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';

/** Typing an ISO instant into "Picker value" picks it. */
function DateTimePicker({ onPick }: DateTimePickerProps) {
  return <TextInput aria-label="Picker value" onChangeText={(text) => onPick(new Date(text))} />;
}

/** Every method is a Jest mock, so a test can change its result or assert its calls. */
export function createFakeAdapters() {
  const secrets = new Map<string, string>();
  return {
    calendar: { addEvent: jest.fn().mockResolvedValue(undefined) },
    DateTimePicker,
    filePicker: {
      takePhoto: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      pickFile: jest.fn().mockResolvedValue([]),
    },
    fileSharing: {
      shareCalendarFile: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      openPdf: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    },
    fileStore: {
      getSize: jest.fn().mockResolvedValue(1_000),
      toFormPart: jest.fn().mockResolvedValue(new Blob([])),
      keepFile: jest.fn(async (file) => file),
      locateKeptFile: (file) => file,
      deleteKeptFiles: jest.fn().mockResolvedValue(undefined),
    },
    MapView: () => null,
    paymentSheet: { present: jest.fn().mockResolvedValue({ status: 'submitted' }) },
    pushGateway: {
      getPermission: jest.fn().mockResolvedValue('denied'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      register: jest.fn().mockResolvedValue('push-token'),
      unregister: jest.fn().mockResolvedValue(undefined),
      onReceive: jest.fn().mockReturnValue(() => undefined),
      onOpen: jest.fn().mockReturnValue(() => undefined),
      display: jest.fn().mockResolvedValue(undefined),
    },
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
    signInProvider: { requestIdToken: jest.fn().mockResolvedValue('id-token') },
  } satisfies Adapters;
}
