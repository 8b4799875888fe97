import type { PhotoHeader } from './Picture';

/**
 * A JPEG can be decoded at so many eighths of its size, in a third of the time and a seventh of the memory for a
 * camera's photo. Null if it is too small for that, or the browser could not also turn it upright.
 */
export async function decodeLargeJpeg(file: Blob, header: PhotoHeader, edge: number): Promise<VideoFrame | null> {
  const { width, height, orientation = 1 } = header;
  const eighths = Math.ceil((8 * edge) / Math.max(width, height));
  if (eighths >= 8 || !('ImageDecoder' in globalThis && 'rotation' in VideoFrame.prototype)) return null;
  // Chromium rounds down to whole eighths.
  const scale = (eighths + 0.5) / 8;
  const [desiredWidth, desiredHeight] = (orientation > 4 ? [height, width] : [width, height]).map(side => side * scale);
  const decoder = new ImageDecoder({ type: 'image/jpeg', data: await file.arrayBuffer(), desiredWidth, desiredHeight });
  return (await decoder.decode().finally(() => decoder.close())).image;
}
