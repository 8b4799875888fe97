import { textProblem } from '../domain/text';
import { currentText } from './locale';
import { commonText } from './texts/common';

/** What to say beside a text field, or null when its text will do. */
export function textError(text: string, max: number, required: boolean): string | null {
  const problem = textProblem(text, max, required);
  const common = currentText(commonText);
  return problem && (problem === 'empty' ? common.required : common.tooLong(max));
}
