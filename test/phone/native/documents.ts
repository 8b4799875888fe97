import { copyFile, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { device } from '../device';

/** The user saves into the device's downloads and picks the first file there, or cancels if there is none. */
export const RNDocumentPicker = {
  saveDocument: async options => options,
  async writeDocuments({ sourceUris: [uri] }) {
    await copyFile(new URL(uri), join(device().folders.downloads, basename(uri)));
    return [{ uri, name: basename(uri), error: null }];
  },
  async pick() {
    const [name] = await readdir(device().folders.downloads);
    if (!name) throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
    return [{ uri: pathToFileURL(join(device().folders.downloads, name)).href, name, type: 'application/zip' }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const copy = join(device().folders.caches, fileName);
    await copyFile(new URL(uri), copy);
    return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(copy).href }];
  },
};
