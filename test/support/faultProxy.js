// A loopback proxy between one device and the server, with which a test observes, delays and fails requests.
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * @typedef {{ method: string, path: string, url: string, headers: object, body: Buffer }} ProxiedRequest
 * @typedef {{ status: number, headers: object, body: Buffer }} ProxiedResponse
 * @typedef {(request: ProxiedRequest, forward: () => Promise<ProxiedResponse>) => Promise<ProxiedResponse | null>} Handler
 *   returns the response for the device, or null to drop the connection
 */

const forwardUnchanged = (request, forward) => forward();

/** Returns the JSON body of a request or response. */
export function parseJsonBody({ headers, body }) {
  return JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
}

/** @returns {ProxiedResponse} */
export function createJsonResponse(status, value, headers = {}) {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: Buffer.from(JSON.stringify(value)),
  };
}

/** Starts a proxy to targetUrl. `requests` lists what it has received, and `getByteCount` counts both directions. */
export async function startFaultProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const agent = new http.Agent({ keepAlive: true });
  const sockets = new Set();
  const requests = [];
  let handleRequest = forwardUnchanged;
  let handlerError = null;

  /** Resolves to null if the server is unreachable. */
  async function forwardRequest({ method, url, headers, body }) {
    try {
      const outgoing = http.request({ hostname, port, method, path: url, headers, agent }).end(body);
      const [response] = await once(outgoing, 'response');
      return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
    } catch {
      return null;
    }
  }

  async function serveRequest(incoming, outgoing) {
    const { method, url, headers } = incoming;
    const body = await buffer(incoming).catch(() => null);
    if (!body) return;
    const request = { method, url, path: url.split('?')[0], headers, body };
    requests.push(request);
    let response = null;
    try {
      response = await handleRequest(request, () => forwardRequest(request));
    } catch (error) {
      handlerError ??= error;
    }
    if (response) outgoing.writeHead(response.status, response.headers).end(response.body);
    else outgoing.destroy();
  }

  function forwardUpgrade({ url, headers }, socket) {
    const upstream = net.connect(port, hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.pipe(upstream).pipe(socket);
    for (const event of ['error', 'close']) {
      socket.on(event, () => upstream.destroy());
      upstream.on(event, () => socket.end());
    }
  }

  // Without a timeout, no idle connection closes just as a device reuses it.
  const server = http.createServer({ keepAliveTimeout: 0 }, serveRequest).on('upgrade', forwardUpgrade);
  server.on('connection', (socket) => sockets.add(socket)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    getByteCount: () => [...sockets].reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0),

    /** @param {Handler} [handler] handles every request from now on; the default forwards it */
    setHandler(handler = forwardUnchanged) {
      handleRequest = handler;
    },

    /** @param {Handler} handler handles only the next request whose path starts with pathPrefix */
    handleNextRequest(pathPrefix, handler) {
      handleRequest = (request, forward) => {
        if (!request.path.startsWith(pathPrefix)) return forward();
        handleRequest = forwardUnchanged;
        return handler(request, forward);
      };
    },

    /** Closes the proxy, and throws the first error of a handler. */
    async close() {
      agent.destroy();
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
      if (handlerError) throw handlerError;
    },
  };
}
