import { createContext } from 'react';

/** Counts the photos that are on their way to the screen. */
export class PhotoLoads {
  private readonly pending = new Set<Promise<void>>();

  /** Returns what to call once the photo shows, or never will. */
  begin(): () => void {
    let end = () => {};
    const load = new Promise<void>(resolve => {
      end = () => {
        this.pending.delete(load);
        resolve();
      };
    });
    this.pending.add(load);
    return end;
  }

  /** A photo that fails is replaced by another picture, so this waits until none is left. */
  async allShown(): Promise<void> {
    while (this.pending.size > 0) await Promise.all(this.pending);
  }
}

/** Whoever takes a picture of pieces provides this, to learn when their photos show. */
export const WatchPhotos = createContext<PhotoLoads | null>(null);
