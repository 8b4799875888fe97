import { randomUUID } from 'node:crypto';
import { copyFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { device } from '../device';
import { emitter } from './system';

const temporaryFile = extension => join(device().folders.temporary, `${randomUUID()}.${extension}`);

export const RNCImageCropPicker = {
  async openCamera() {
    if (!device().viewfinder) throw Object.assign(new Error('Denied'), { code: 'E_NO_CAMERA_PERMISSION' });
    const { default: sharp } = await importInNode('sharp');
    const path = temporaryFile('jpg');
    await sharp(Buffer.from(device().viewfinder)).jpeg().toFile(path);
    return { path: `file://${path}` };
  },
};

const views = [];
export const findNodeHandle = view => views.push(view);

function textsIn(fiber) {
  if (!fiber) return [];
  const own = typeof fiber.memoizedProps === 'string' ? [fiber.memoizedProps] : [];
  return [...own, ...textsIn(fiber.child), ...textsIn(fiber.sibling)];
}

/** Nothing is drawn here, so a "picture" is the text that the captured view held. */
export const RNViewShot = {
  async captureRef(tag, { format }) {
    const path = temporaryFile(format);
    await writeFile(path, textsIn(views[tag - 1]._reactInternals.child).join(''));
    return path;
  },
};

export const RNCCameraRollPermission = emitter;
export const RNCCameraRoll = {
  ...emitter,
  async saveToCameraRoll(uri) {
    await copyFile(new URL(uri), join(device().folders.photoLibrary, basename(decodeURI(uri))));
    return { node: { image: { uri } } };
  },
};
