import type { ReactElement } from 'react';
import { useText } from '../../i18n/locale';
import { premiumText } from '../../i18n/texts/premium';
import { privacyText } from '../../i18n/texts/privacy';
import { ReadingPage } from './ReadingPage';

export function PrivacyScreen(): ReactElement {
  return <ReadingPage title={useText(premiumText).privacy} {...useText(privacyText)} />;
}
