import { create } from 'zustand';
import type { Done } from './library';

export interface UndoOffer extends Done {
  message: string;
}

/** The one change that can be taken back now. The photos of its `before` must stay on disk. */
export const useUndoOffer = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

export function offerUndo(offer: UndoOffer | null): void {
  useUndoOffer.setState({ offer });
}
