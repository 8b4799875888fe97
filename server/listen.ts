import type { AddressInfo } from 'node:net';
import type { Api } from './http/Api.ts';
import type { Settings } from './settings.ts';
import { SettingsError } from './SettingsError.ts';

/** Returns the address to open. Never tries another port: a browser keeps its data under the address. */
export async function listen(app: Api, { host, port }: Settings): Promise<string> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (cause) {
    await app.close();
    const { code } = cause as NodeJS.ErrnoException;
    throw new SettingsError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that has it, which may be this app. You can also set PORT, ` +
            'but a browser keeps its wardrobe and plans under the address, so at another port the app starts empty.'
        : `Cannot listen on ${host} at port ${port} (${code}). Check HOST and PORT.`,
      { cause },
    );
  }
  const reachableHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  return `http://${reachableHost}:${(app.server.address() as AddressInfo).port}`;
}
