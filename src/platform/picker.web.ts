import type { Picked, PickedPhoto, PickSource } from './Picking';

/** A browser wants a tap for each shot. */
export const CAN_REOPEN_CAMERA: boolean = false;

export function pickedFiles(files: FileList | null | undefined): PickedPhoto[] {
  return [...(files ?? [])].map(file => ({ uri: URL.createObjectURL(file), name: file.name }));
}

export function pickPhotos(source: PickSource): Promise<Picked> {
  // Without a recent tap the browser opens nothing, and says nothing.
  if (navigator.userActivation?.isActive === false) return Promise.resolve('cancelled');
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'camera' ? 'image/*' : 'image/*,.heic,.heif',
    multiple: source === 'many',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise<Picked>(resolve => {
    input.onchange = () => resolve(input.files?.length ? pickedFiles(input.files) : 'cancelled');
    input.addEventListener('cancel', () => resolve('cancelled'));
    // Safari sends no event to an input outside the page.
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}

export async function releasePicked({ uri }: PickedPhoto): Promise<void> {
  URL.revokeObjectURL(uri);
}

export const strandedPhotos = async (): Promise<PickedPhoto[]> => [];
