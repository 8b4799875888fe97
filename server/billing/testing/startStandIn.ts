import Fastify, { type FastifyInstance } from 'fastify';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A loopback server for one test, with a folder for its keys. It can be taken down, or made to hold back an answer. */
export async function startStandIn(addRoutes: (server: FastifyInstance) => void) {
  const server = Fastify({ forceCloseConnections: true });
  const folder = mkdtempSync(join(tmpdir(), 'store-keys-'));
  let isDown = false;
  let hold: { path: RegExp; arrive: (release: () => void) => void } | null = null;

  server.addHook('onRequest', async (_request, reply) => (isDown ? reply.code(503).send({}) : undefined));
  server.addHook('onSend', async request => {
    if (!hold?.path.test(request.url)) return;
    const { arrive } = hold;
    hold = null;
    await new Promise<void>(arrive);
  });
  addRoutes(server);
  onTestFinished(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    setDown: (down: boolean) => void (isDown = down),
    /** Resolves, once the next matching answer is ready, to the function that lets it go. */
    holdNext: (path: RegExp) => new Promise<() => void>(arrive => (hold = { path, arrive })),
    writeKey(name: string, content: string | Buffer) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
  };
}
