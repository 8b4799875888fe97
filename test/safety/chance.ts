/** Choices that follow from a seed. */
export function chance(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const below = count => Math.floor(((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32) * count);
  const one = values => {
    const list = [...values];
    return list[below(list.length)];
  };
  return {
    below,
    one,
    flip: () => below(2) === 0,
    maybe: value => (below(2) === 0 ? value : null),
    some: (values, most) => [...new Set(Array.from({ length: 1 + below(most) }, () => one(values)))].filter(Boolean),
  };
}
