import type { ReactElement } from 'react';
import { useText } from '../../i18n/locale';
import { premiumText } from '../../i18n/texts/premium';
import { termsText } from '../../i18n/texts/terms';
import { ReadingPage } from './ReadingPage';

export function TermsScreen(): ReactElement {
  return <ReadingPage title={useText(premiumText).terms} {...useText(termsText)} />;
}
