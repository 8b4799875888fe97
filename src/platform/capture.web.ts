import html2canvas from 'html2canvas-pro';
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

  const isNeeded = (other: Element) =>
    other.contains(element) || element.contains(other) || document.head.contains(other);
  const canvas = await html2canvas(element, {
    ...pixels,
    scale: 1,
    logging: false,
    // The library first copies the whole page, and every computed style of each shape in an SVG. Neither is needed.
    ignoreElements: other => !isNeeded(other) || other.parentElement instanceof SVGElement,
    onclone: (page, copy) => {
      const drawings = element.querySelectorAll('svg');
      copy.querySelectorAll('svg').forEach((empty, index) => empty.replaceWith(drawings.item(index).cloneNode(true)));
      // A preview is scaled down and clipped by what holds it.
      page.body.replaceChildren(copy);
    },
  });
  const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error('The picture could not be encoded');
  return { uri: keepCapture(blob), name, type: blob.type };
}
