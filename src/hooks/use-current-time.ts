import type { Moment } from 'moment';
import { useEffect, useState } from 'react';

import { getNow } from '@/utils/dates';

const TICK_INTERVAL_MS = 10_000;

/** Re-renders as time passes, for a control that a deadline disables while it is on screen. */
export function useCurrentTime(): Moment {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
