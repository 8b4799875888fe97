import type { Library } from '../domain/model';
import { currentFormat, currentText } from './locale';
import { commonText } from './texts/common';

/** "2 plans, 30 pieces and 5 looks" */
export function libraryWords({ plans, pieces, looks }: Library, ...more: string[]): string {
  const common = currentText(commonText);
  return currentFormat().list([
    common.planCount(plans.size),
    common.pieces(pieces.size),
    common.looks(looks.size),
    ...more,
  ]);
}
