import type { ReactElement } from 'react';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { shellText } from '../i18n/texts/shell';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { type Stage, startUp } from './startUp';

export function StartProblem({ stage }: { stage: Exclude<Stage, 'opening' | 'ready'> }): ReactElement {
  const common = useText(commonText);
  return (
    <Screen>
      <EmptyState {...useText(shellText)[stage]}>
        {stage === 'unopened' && <Button title={common.tryAgain} onPress={startUp} />}
      </EmptyState>
    </Screen>
  );
}
