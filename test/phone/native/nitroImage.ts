const sharp = async (...input) => (await importInNode('sharp')).default(...input);

async function imageOf(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 4 };
  let isDisposed = false;
  function edit() {
    if (isDisposed) throw new Error('The image was used after dispose().');
    return sharp(data, { raw });
  }
  const changed = async change => imageOf(change(await edit()));

  return {
    width: raw.width,
    height: raw.height,
    edit,
    dispose: () => void (isDisposed = true),
    resizeAsync: (width, height) => changed(image => image.resize(width, height, { fit: 'fill' })),
    cropAsync: (left, top, right, bottom) =>
      changed(image => image.extract({ left, top, width: right - left, height: bottom - top })),
    rotateAsync: degrees => changed(image => image.rotate(degrees)),
    mirrorHorizontallyAsync: () => changed(image => image.flop()),
    async renderIntoAsync(other, left, top) {
      const input = await (await other.edit()).png().toBuffer();
      return changed(image => image.composite([{ input, left, top }]));
    },
    async toRawPixelDataAsync() {
      const pixels = await (await edit()).raw().toBuffer();
      return { buffer: Uint8Array.from(pixels).buffer, width: raw.width, height: raw.height, pixelFormat: 'RGBA' };
    },
    saveToFileAsync: async (path, format, quality) =>
      void (await (await edit()).toFormat(format, { quality }).toFile(path)),
  };
}

export const Images = {
  // iOS follows a file's orientation tag; Android's decoder ignores it.
  loadFromFileAsync: async path =>
    imageOf(await sharp(path, { autoOrient: require('react-native').Platform.OS === 'ios' })),
  loadFromRawPixelDataAsync: async ({ buffer, width, height }) =>
    imageOf(await sharp(Buffer.from(buffer), { raw: { width, height, channels: 4 } })),
  async createBlankImageAsync(width, height, _hasAlpha, { r, g, b, a } = { r: 0, g: 0, b: 0, a: 0 }) {
    const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a };
    return imageOf(await sharp({ create: { width, height, channels: 4, background } }));
  },
};
