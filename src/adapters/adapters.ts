import type { ComponentType } from 'react';

import type { Calendar } from '@/adapters/calendar';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import type { FilePicker } from '@/adapters/file-picker';
import type { FileSharing } from '@/adapters/file-sharing';
import type { FileStore } from '@/adapters/file-store';
import type { MapViewProps } from '@/adapters/map-view';
import type { PaymentSheet } from '@/adapters/payment-sheet';
import type { PushGateway } from '@/adapters/push-gateway';
import type { SecureStorage } from '@/adapters/secure-storage';
import type { SignInProvider } from '@/adapters/sign-in-provider';

export interface DeviceAdapters {
  calendar: Calendar;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStore: FileStore;
  MapView: ComponentType<MapViewProps>;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
}

/** Everything that the app needs from the phone and from providers. An entry point hands it in. */
export interface Adapters extends DeviceAdapters {
  paymentSheet: PaymentSheet;
  signInProvider: SignInProvider;
}
