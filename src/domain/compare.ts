/** For sorting numbers, flags, and texts that sort by code unit, as ISO dates do. */
export const compare = <T>(a: T, b: T): number => (a < b ? -1 : a > b ? 1 : 0);
