import type { PhotoFolder } from './PhotoFolder';
import { plainFileName } from './plainFileName';

let opened: Promise<FileSystemDirectoryHandle> | undefined;
const folder = () =>
  (opened ??= navigator.storage.getDirectory().then(root => root.getDirectoryHandle('photos', { create: true })));

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function fileOf(name: string): Promise<File | null> {
  const handle = (await folder()).getFileHandle(plainFileName(name));
  return handle.then(found => found.getFile()).catch(nullIfMissing);
}

// Each address points at the file on disk and holds none of its bytes, so all of them can be kept.
const addresses = new Map<string, string>();

export const knownPhotoAddress = (name: string): string | undefined => addresses.get(name);

export async function photoAddress(name: string): Promise<string | null> {
  const file = await fileOf(name);
  if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
  return addresses.get(name) ?? null;
}

function forgetAddress(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

export const photoFiles: PhotoFolder = {
  async write(name, bytes) {
    const handle = await (await folder()).getFileHandle(plainFileName(name), { create: true });
    try {
      const stream = await handle.createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
      forgetAddress(name);
    } catch (error) {
      if ((await handle.getFile()).size === 0) await photoFiles.remove(name);
      throw error;
    }
  },
  async read(name) {
    const file = await fileOf(name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async stat(name) {
    const file = await fileOf(name);
    return file && { size: file.size };
  },
  async list() {
    const names: string[] = [];
    // Chromium shows its own file for a write under way.
    for await (const name of (await folder()).keys()) if (!name.endsWith('.crswap')) names.push(name);
    return names;
  },
  async remove(name) {
    forgetAddress(name);
    await (await folder()).removeEntry(plainFileName(name)).catch(nullIfMissing);
  },
};
