export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  x: number;
  y: number;
}

/** Frames that are independent of size count in fractions of the picture. */
export const WHOLE: Frame = { x: 0, y: 0, width: 1, height: 1 };

/** The size with its long edge cut down to `edge`, never enlarged. */
export function shrunk({ width, height }: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

/** A frame in fractions as whole pixels, at least one and all within the picture. */
export function inPixels(frame: Frame, size: Size): Frame {
  const x = clamp(Math.round(frame.x * size.width), 0, size.width - 1);
  const y = clamp(Math.round(frame.y * size.height), 0, size.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(frame.width * size.width), 1, size.width - x),
    height: clamp(Math.round(frame.height * size.height), 1, size.height - y),
  };
}
