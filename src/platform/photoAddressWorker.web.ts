import { fileOf } from './photoDirectory.web';

async function addressOf(name: string): Promise<[name: string, address: string][]> {
  const file = await fileOf(name).catch(() => null);
  return file ? [[name, URL.createObjectURL(file)]] : [];
}

onmessage = async ({ data: names, ports }: MessageEvent<string[]>) => {
  ports[0]?.postMessage((await Promise.all(names.map(addressOf))).flat());
};
