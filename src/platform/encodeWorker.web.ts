import { answerWith } from './askWorker.web';
import { blankCanvas } from './blankCanvas.web';
import { JPEG_QUALITY, type PictureFormat } from './Picture';

export interface EncodeJob {
  bitmap: ImageBitmap;
  format: PictureFormat;
}

answerWith(async ({ bitmap, format }: EncodeJob) => {
  const context = blankCanvas(bitmap.width, bitmap.height);
  if (format === 'jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, bitmap.width, bitmap.height);
  }
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY / 100 });
  return new Uint8Array(await blob.arrayBuffer());
});
