import type { Skipped } from '../../data/importPhotos';
import { PHOTO_LIMITS } from '../../data/photos/photoOutcomes';
import { currentText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { photoText } from '../../i18n/texts/photos';

/** Why a file did not become a piece. */
export function refusalText({ reason, twin = '' }: Omit<Skipped, 'file'>): string {
  const text = currentText(photoText);
  return {
    ...currentText(commonText).saveFailed,
    tooLarge: text.refused.tooLarge(PHOTO_LIMITS.megabytes, PHOTO_LIMITS.megapixels),
    unreadable: text.refused.unreadable,
    duplicate: text.twin(twin),
  }[reason];
}
