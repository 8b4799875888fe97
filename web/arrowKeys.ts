const WAYS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const GROUP = '[role=radiogroup], [role=tablist], [role=group]';
const CHOICE = ':is([role=radio], [role=tab], [role=checkbox]):not([aria-disabled=true])';

function centreOf(element: Element): DOMPoint {
  const { x, y, width, height } = element.getBoundingClientRect();
  return new DOMPoint(x + width / 2, y + height / 2);
}

/** The nearest choice on a line above (-1) or below (1). */
function onNextLine(from: Element, choices: HTMLElement[], down: number): HTMLElement | undefined {
  const start = centreOf(from);
  return choices
    .map(choice => ({ choice, centre: centreOf(choice) }))
    .filter(({ centre }) => (centre.y - start.y) * down > from.clientHeight / 2)
    .map(({ choice, centre }) => ({ choice, distance: Math.hypot(centre.x - start.x, centre.y - start.y) }))
    .sort((a, b) => a.distance - b.distance)[0]?.choice;
}

/** Arrow keys move the focus among chips, tabs and the days of a calendar. Space chooses, since a choice may close its sheet. */
export function moveFocusByArrow(event: KeyboardEvent): void {
  const [way, from] = [WAYS[event.key], event.target];
  if (!way || event.altKey || event.metaKey || !(from instanceof HTMLElement) || !from.matches(CHOICE)) return;
  const choices = [...(from.closest(GROUP)?.querySelectorAll<HTMLElement>(CHOICE) ?? [])];
  const [right, down] = way;
  const next = down ? onNextLine(from, choices, down) : choices[choices.indexOf(from) + right];
  if (!next) return;
  event.preventDefault();
  next.focus();
}
