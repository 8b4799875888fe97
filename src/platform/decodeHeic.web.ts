// libheif is under the LGPL, so it is served as a file of its own, unchanged, which anyone may replace.
import libheifAddress from 'libheif-js/libheif-wasm/libheif-bundle.mjs?url';

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(target: ImageData, done: (filled: ImageData | null) => void): void;
  free(): void;
}

interface Libheif {
  HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
}

const { default: startLibheif } = (await import(/* @vite-ignore */ libheifAddress)) as { default: () => Libheif };
// One decoder for all files: it frees a file only when it is given the next.
const decoder = new (startLibheif().HeifDecoder)();

/** libheif leaves colours as they are stored. iPhones name their wider ones in a profile; others give primaries 12. */
function colourSpaceOf(bytes: Uint8Array): PredefinedColorSpace {
  const header = new TextDecoder('latin1').decode(bytes.subarray(0, 16_384)).replaceAll('\0', '');
  return header.includes('Display P3') || header.includes('colrnclx\f') ? 'display-p3' : 'srgb';
}

export async function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap> {
  const found = decoder.decode(bytes);
  try {
    const [image] = found;
    if (!image) throw new Error('The HEIC file holds no picture');
    const target = new ImageData(image.get_width(), image.get_height(), { colorSpace: colourSpaceOf(bytes) });
    if (!(await new Promise(done => image.display(target, done)))) throw new Error('The HEIC file is damaged');
    return await createImageBitmap(target);
  } finally {
    for (const image of found) image.free();
  }
}
