import { CachesDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

export const CAPTURE_FOLDER = `${CachesDirectoryPath}/cards`;

export async function forgetCaptures(): Promise<void> {
  if (await exists(CAPTURE_FOLDER)) await unlink(CAPTURE_FOLDER);
}
