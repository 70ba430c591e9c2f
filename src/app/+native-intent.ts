import { PAYMENT_RETURN_PATH } from '@/adapters/payment-sheet';

/** The payment sheet handles its own return link, so the router stays on the current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes(PAYMENT_RETURN_PATH)) return path;
  return initial ? '/payments' : null;
}
