/** The cells of each connected region of a square grid for which `belongs` holds, largest first. */
export function regionsOf(side: number, belongs: (cell: number) => boolean): number[][] {
  const seen = new Uint8Array(side * side);
  const regions: number[][] = [];
  let region: number[] = [];
  const visit = (cell: number) => {
    if (seen[cell]) return;
    seen[cell] = 1;
    if (belongs(cell)) region.push(cell);
  };
  for (let start = 0; start < seen.length; start++) {
    visit(start);
    if (region.length === 0) continue;
    for (let next = 0; next < region.length; next++) {
      const cell = region[next]!;
      if (cell % side > 0) visit(cell - 1);
      if (cell % side < side - 1) visit(cell + 1);
      if (cell >= side) visit(cell - side);
      if (cell < seen.length - side) visit(cell + side);
    }
    regions.push(region);
    region = [];
  }
  return regions.sort((a, b) => b.length - a.length);
}
