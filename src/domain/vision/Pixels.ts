import type { Size } from './frames';

/** Four bytes a pixel, in whatever layout the device's image library has, so that no pass is spent converting. */
export interface Pixels extends Size {
  data: Uint8Array<ArrayBuffer>;
  /** The order of a pixel's bytes, such as `BGRA`. */
  order: string;
  premultiplied: boolean;
}
