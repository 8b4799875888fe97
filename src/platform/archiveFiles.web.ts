import type { Archives } from './Archives';
import { chooseFiles } from './chooseFiles.web';
import { download } from './share.web';

let written: string | undefined;

async function forget(): Promise<void> {
  if (written) URL.revokeObjectURL(written);
  written = undefined;
  await (await navigator.storage.getDirectory()).removeEntry('archive').catch(() => null);
}

export const archiveFiles: Archives = {
  // Browsers' share sheets refuse zip files.
  canShare: false,
  forget,

  async createOutput(name, type) {
    await forget();
    const handle = await (await navigator.storage.getDirectory()).getFileHandle('archive', { create: true });
    const stream = await handle.createWritable();
    return {
      append: bytes => stream.write(bytes as Uint8Array<ArrayBuffer>),
      async finish() {
        await stream.close();
        written = URL.createObjectURL(new Blob([await handle.getFile()], { type }));
        return { uri: written, name, type };
      },
    };
  },

  save: file => download([file]).then(() => 'saved'),

  async pick() {
    const [file] = await chooseFiles({ accept: '.zip,application/zip' });
    if (!file) return 'cancelled';
    return {
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
