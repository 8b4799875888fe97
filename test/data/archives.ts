import { writeBackup } from '../../src/data/backup/writeBackup';

export const inputOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** A backup of the open library, as the bytes of its zip. */
export async function backupBytes(progress = {}) {
  const chunks = [];
  await writeBackup({ append: async chunk => void chunks.push(chunk) }, progress);
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}
