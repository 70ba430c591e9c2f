import type { DeviceAdapters } from '@/adapters/adapters';
import { calendar } from '@/adapters/calendar';
import { DateTimePicker } from '@/adapters/date-time-picker';
import { filePicker } from '@/adapters/file-picker';
import { fileSharing } from '@/adapters/file-sharing';
import { fileStore } from '@/adapters/file-store';
import { MapView } from '@/adapters/map-view';
import { createPushGateway } from '@/adapters/push-gateway';
import { secureStorage } from '@/adapters/secure-storage';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    calendar,
    DateTimePicker,
    filePicker,
    fileSharing,
    fileStore,
    MapView,
    pushGateway: createPushGateway(),
    secureStorage,
  };
}
