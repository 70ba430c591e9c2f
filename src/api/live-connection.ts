import { renewAccessToken } from '@/api/client';
import { config } from '@/constants/config';
import { useSessionStore } from '@/stores/session-store';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface LiveHandlers {
  onHint: (topic: string) => void;
  /** Called when the socket is back after a gap, during which hints were lost. */
  onReconnect: () => void;
}

/** Keeps one WebSocket open until the returned function is called. */
export function openLiveConnection({ onHint, onReconnect }: LiveHandlers): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    socket = new WebSocket(config.liveUrl);
    socket.onopen = () => socket.send(useSessionStore.getState().session?.access ?? '');
    socket.onmessage = (event) => handleTopic(JSON.parse(event.data).topic);
    socket.onclose = (event) => scheduleReconnect(event.code);
  }

  function handleTopic(topic: string) {
    if (topic !== 'ready') return onHint(topic);
    if (failureCount > 0) onReconnect();
    failureCount = 0;
  }

  function scheduleReconnect(closeCode: number | undefined) {
    // If the renewal fails, the next attempt is refused and renews again.
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) renewAccessToken().catch(() => undefined);
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(connect, delay);
  }

  connect();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
