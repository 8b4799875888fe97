import { photoFiles } from './photoFiles';
import { type Images, JPEG_QUALITY, type Picture } from './Picture';

// Canvases stay off the graphics card: their pixels are read straight back.
function blank(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas');
  return context;
}

function pictureOf(source: ImageBitmap): Picture {
  const { width, height } = source;
  function copy(backdrop?: string): OffscreenCanvasRenderingContext2D {
    const context = blank(width, height);
    context.fillStyle = backdrop ?? 'transparent';
    context.fillRect(0, 0, width, height);
    context.drawImage(source, 0, 0);
    return context;
  }
  return {
    width,
    height,
    async redraw(frame, size) {
      const context = blank(size.width, size.height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, frame.x, frame.y, frame.width, frame.height, 0, 0, size.width, size.height);
      return pictureOf(context.canvas.transferToImageBitmap());
    },
    async pixels() {
      const { data } = copy().getImageData(0, 0, width, height);
      return { data: new Uint8Array(data.buffer), width, height, order: 'RGBA', premultiplied: false };
    },
    async save(fileName, format) {
      const { canvas } = copy(format === 'jpeg' ? 'white' : undefined);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY / 100 });
      await photoFiles.write(fileName, new Uint8Array(await blob.arrayBuffer()));
    },
    release: () => source.close(),
  };
}

export const images: Images = {
  async open(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      start: async length => new Uint8Array(await blob.slice(0, length).arrayBuffer()),
      async sha256() {
        const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
        return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
      },
      async decode({ type }) {
        try {
          return pictureOf(await createImageBitmap(blob));
        } catch (error) {
          // Only Safari reads HEIC by itself.
          if (type !== 'heic') throw error;
          const { decodeHeic } = await import('./decodeHeic.web');
          return pictureOf(await decodeHeic(new Uint8Array(await blob.arrayBuffer())));
        }
      },
    };
  },
  fromPixels: async ({ data, width, height }) =>
    pictureOf(await createImageBitmap(new ImageData(new Uint8ClampedArray(data.buffer), width, height))),
};
