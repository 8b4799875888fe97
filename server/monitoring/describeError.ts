import { pathToFileURL } from 'node:url';
import { packageRoot } from '../packageRoot.ts';

export type ErrorDescription = { type: string; message: string; stack: string };

const FIXED_CODE = /^(\w*[A-Za-z]\w*|\d{5})$/;
const rootUrl = `${pathToFileURL(packageRoot).href}/`;

/** All that may be logged or reported of an error. Its message and fields can hold a city, an id or an SQL value. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: 'NonError', message: typeof error, stack: '' };
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message: codeOf(error) ?? codeOf(error.cause) ?? 'no_code',
    stack: frames.join('\n').replaceAll(rootUrl, '').replaceAll(`${packageRoot}/`, ''),
  };
}

function codeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && FIXED_CODE.test(code) ? code : undefined;
}
