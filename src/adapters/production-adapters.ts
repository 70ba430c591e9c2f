import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/device-adapters';
import { signInProvider } from '@/adapters/sign-in-provider';

export function createProductionAdapters(): Adapters {
  return { ...createDeviceAdapters(), signInProvider };
}
