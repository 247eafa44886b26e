import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { ApiFailure } from './apiFailure';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-expose-headers': 'retry-after',
};

async function createResponse(api, request) {
  const { method, url, headers } = request;
  if (method === 'OPTIONS') return { status: 204 };
  try {
    return api.handleRequest({ method, url, authorization: headers.authorization, body: await buffer(request) });
  } catch (error) {
    console.warn(`Fake API request failed: method=${method} url=${url} ${error.message}`);
    return new ApiFailure('invalid_request').response;
  }
}

function sendResponse(response, { status, headers, body }) {
  const isJpeg = body instanceof Uint8Array;
  response.writeHead(status, {
    ...CORS_HEADERS,
    ...headers,
    'content-type': isJpeg ? 'image/jpeg' : 'application/json',
  });
  response.end(isJpeg ? body : JSON.stringify(body));
}

/** Serves the result of createFakeApi over HTTP. Port 0 takes a free port, and no host means all interfaces. */
export async function serveFakeApi(api, { host, port }) {
  const server = http.createServer(async (request, response) => {
    const result = await createResponse(api, request);
    if (result) sendResponse(response, result);
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
