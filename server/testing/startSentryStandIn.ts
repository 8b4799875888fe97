import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Keeps each request whole: its headers on the first line, then the envelope. */
export async function startSentryStandIn() {
  const received: string[] = [];
  const server = createServer(async (request, response) => {
    received.push(`${JSON.stringify(request.headers)}\n${await text(request)}`);
    response.setHeader('access-control-allow-origin', '*').end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { received, close, dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1` };
}
