import { UNAUTHORIZED_CLOSE_CODE } from '../../api/eventApi';
import { calculateRetryDelayMs } from './backoff';

/** A socket that stayed open this long resets the backoff. */
const STABLE_CONNECTION_MS = 10000;

const ignoreEvent = () => {};

/** Keeps the event socket open between `connect` and `disconnect`, and calls requestSync when a sync is due. */
export function createLiveUpdates({ adapters, api }, requestSync) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function connect(token) {
    if (socket) return;
    clearTimeout(reconnectTimer);
    let openTime = Infinity;
    socket = api.events.openSocket(token);
    socket.onopen = () => {
      openTime = adapters.clock.now();
      // The server stores no events, so a change from before this moment needs a sync too.
      requestSync();
    };
    socket.onmessage = () => requestSync();
    // A close event follows each error.
    socket.onerror = ignoreEvent;
    socket.onclose = ({ code }) => {
      socket = null;
      failureCount = adapters.clock.now() - openTime >= STABLE_CONNECTION_MS ? 1 : failureCount + 1;
      const delayMs = calculateRetryDelayMs(failureCount, adapters.getRandomNumber());
      reconnectTimer = setTimeout(() => connect(token), delayMs);
      if (code === UNAUTHORIZED_CLOSE_CODE) requestSync();
    };
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    failureCount = 0;
    if (!socket) return;
    Object.assign(socket, { onopen: ignoreEvent, onmessage: ignoreEvent, onclose: ignoreEvent });
    socket.close();
    socket = null;
  }

  return { connect, disconnect };
}
