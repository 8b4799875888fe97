import { cleanText, foldText, MAX_LENGTH, textProblem } from '../text';
import { MAX_QUANTITY } from './packItem';

export interface Line {
  text: string;
  quantity: number | null;
}

/** Of things in one list or kit; wardrobe pieces come on top. */
export const MAX_THINGS = 500;

export type LinesProblem = { problem: 'tooMany' } | { problem: 'tooLong'; text: string };

const LINE = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const BULLETS =
  /^(?:[-–—*+>•◦‣⁃·∙●○▪▫■□▢☐☑☒✓✔✅⬜\uf0a7\uf0b7]\ufe0f?\s*|\[[ xX✓]?\]\s*|\(?\d{1,3}(?:\.(?!\d)|\))\s*)+/;
const HEADING = /^#+\s|^```|:$/;
/** Markdown's bold, as lists from chats have it. A line that is all bold and has no bullet is a heading. */
const BOLD_LINE = /^\*\*[^*]+\*\*$/;
const ONLY_MARKS = /^[\s\-–—_=*~.,;:|#"]*$/;

const COUNTED = [
  /^(?<count>\d+)(?: ?[xX]\s| ?× ?|\t)(?<name>.+)$/,
  /^(?<name>.+)\s\((?:[xX×] ?)?(?<count>\d+)(?: ?[xX×])?\)$/,
  // A capital X before a number is a model name, as in "Insta360 X3"; a spaced x between numbers is a size.
  /^(?<name>.+?)(?:\sx|\s?× ?|\t)(?<count>\d+)$/,
  /^(?<name>.*\D)(?:\sx |[,;:] ?)(?<count>\d+)$/,
  /^(?<name>[^a-z]+)\sX ?(?<count>\d+)$/,
  /^(?<name>.+)\s(?<count>\d+) ?[x×]$/,
];

/** Keeps one tab where a spreadsheet's cells meet. */
const squeeze = (text: string) => cleanText(text).replace(/\s+/g, gap => (gap.includes('\t') ? '\t' : ' '));
const tidy = (name: string) =>
  name
    .replace(/\t/g, ' ')
    .replace(/[\s,;]+$/, '')
    .trim();

function readLine(line: string): Line {
  for (const form of COUNTED) {
    const { name = '', count } = form.exec(line)?.groups ?? {};
    const quantity = Number(count);
    if (quantity >= 1 && quantity <= MAX_QUANTITY && !ONLY_MARKS.test(name))
      return { text: tidy(name).replace(/(\s[-–]|:)$/, ''), quantity };
  }
  return { text: tidy(line), quantity: null };
}

/** One thing a line, as people keep lists in notes, chats and spreadsheets. A repeat counts once, with its largest number. */
export function parseLines(pasted: string): { lines: Line[] } | LinesProblem {
  const raw = (pasted.replace(INVISIBLE, '').match(LINE) ?? []).filter(line => line.trim() !== '');
  const found = new Map<string, Line>();
  for (const each of raw) {
    const typed = squeeze(each);
    const bare = typed.replaceAll('**', '').replace(BULLETS, '');
    if (bare.length > 20 * MAX_LENGTH.item) return { problem: 'tooLong', text: bare };
    if (ONLY_MARKS.test(bare) || (raw.length > 1 && (HEADING.test(bare) || BOLD_LINE.test(typed)))) continue;
    const line = readLine(bare);
    if (textProblem(line.text, MAX_LENGTH.item, true)) return { problem: 'tooLong', text: line.text };
    const key = foldText(line.text);
    const first = found.get(key) ?? line;
    found.set(key, { text: first.text, quantity: Math.max(first.quantity ?? 0, line.quantity ?? 0) || null });
    if (found.size > MAX_THINGS) return { problem: 'tooMany' };
  }
  return { lines: [...found.values()] };
}

/** As `parseLines` reads it back. */
export const lineText = (name: string, quantity: number): string => (quantity > 1 ? `${quantity} × ${name}` : name);
