import type { Socket } from 'node:net';
import type { Api } from './Api.ts';

const CHECK_EVERY_MS = 50;

/** Closing lets answers under way finish, but doesn't wait for the spare connections that browsers and proxies keep. */
export function drainOnClose(app: Api): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    const check = setInterval(() => {
      app.server.closeIdleConnections();
      // Node doesn't count a connection that was never used as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      if (sockets.size === 0) clearInterval(check);
    }, CHECK_EVERY_MS).unref();
  });
}
