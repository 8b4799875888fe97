import { foldText } from '../text';
import type { CardLayout } from './cardPages';

/** Plain letters only, because the name travels inside a file address. Pages sort in their order. */
export function cardFileName(title: string, layout: CardLayout, page: number, pages: number): string {
  const words = foldText(title).match(/[a-z0-9]+/g) ?? ['outfits'];
  const number = pages > 1 ? [String(page + 1).padStart(String(pages).length, '0')] : [];
  return `${[...words, layout, ...number].join('-')}.png`;
}
