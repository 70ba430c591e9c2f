import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/constants/config', () => ({
  appVersion: '1.0.0',
  config: {
    apiUrl: 'http://127.0.0.1',
    liveUrl: 'ws://127.0.0.1/live',
    termsUrl: 'https://fareej.example/terms',
    privacyUrl: 'https://fareej.example/privacy',
    signInProviderName: '',
  },
}));

// React Native's own mock omits the `onDismiss` call that iOS makes.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = jest.requireActual<typeof import('react')>('react');
  const { Platform } = jest.requireActual<typeof import('react-native')>('react-native');
  function Modal({ visible = true, onDismiss, children }: import('react-native').ModalProps) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
