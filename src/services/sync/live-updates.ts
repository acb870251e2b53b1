import { computeRetryDelayMs } from '../retrying-task';

/** `ready` follows every connection; anything may have changed while the socket was closed. */
export type LiveUpdate = 'ready' | 'visits' | 'entitlement' | 'profile' | 'catalog';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  apiUrl: string;
  getSessionToken: () => string | null;
  onUpdate: (update: LiveUpdate) => void;
  onUnauthorized: () => void;
}

/** Listens for the server's change notices, reconnecting with backoff. Returns the function that stops it. */
export function connectLiveUpdates(options: LiveUpdateOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken: options.getSessionToken() }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      options.onUpdate((JSON.parse(String(data)) as { type: LiveUpdate }).type);
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, computeRetryDelayMs(failureCount));
      if (code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // On Android, closing a socket that is still connecting does nothing, and it opens later.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
