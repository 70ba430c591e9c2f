import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns a header that stays the same across retries. Call `renewKey` after a success. */
export function useIdempotencyKey() {
  const [key, setKey] = useState(randomUUID);
  return { headers: { 'Idempotency-Key': key }, renewKey: () => setKey(randomUUID()) };
}
