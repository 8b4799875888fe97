import type { HostInstance } from 'react-native';
import { keepCapture } from './capturedFiles.web';
import type { SharedFile } from './Sharing';

export const pointsFor = (pixels: number): number => pixels;

export async function capture(
  view: HostInstance,
  name: string,
  pixels: { width: number; height: number },
): Promise<SharedFile> {
  const element = view as unknown as HTMLElement;
  const [{ default: html2canvas }] = await Promise.all([import('html2canvas-pro'), document.fonts.ready]);
  const canvas = await html2canvas(element, {
    ...pixels,
    scale: 1,
    logging: false,
    // The library copies the whole page first. Only the styles and the view are needed.
    ignoreElements: other => !(other.contains(element) || element.contains(other) || document.head.contains(other)),
    // A preview is scaled down and clipped by what holds it.
    onclone: (page, copy) => page.body.replaceChildren(copy),
  });
  const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error('The picture could not be encoded');
  return { uri: keepCapture(blob), name, type: blob.type };
}
