/** The close code of a socket whose token is no longer valid. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The route /sync/events. */
export function createEventApi(adapters) {
  return {
    /** Opens the WebSocket on which each message reports a change by another device. */
    openSocket: (token) =>
      adapters.createWebSocket(`${adapters.apiUrl.replace(/^http/i, 'ws')}/sync/events`, [
        'retie.v1',
        `bearer.${token}`,
      ]),
  };
}
