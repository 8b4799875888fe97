import { lazy, type ReactElement, Suspense } from 'react';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { shellText } from '../i18n/texts/shell';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { type Stage, startUp } from './startUp';

const Damaged = lazy(async () => ({ default: (await import('./DamagedScreen')).DamagedScreen }));

export function StartProblem({ stage }: { stage: Exclude<Stage, 'opening' | 'ready'> }): ReactElement {
  const common = useText(commonText);
  const text = useText(shellText);
  if (stage === 'damaged')
    return (
      <Suspense>
        <Damaged />
      </Suspense>
    );
  return (
    <Screen>
      <EmptyState level={1} {...text[stage]}>
        {stage === 'unopened' && <Button title={common.tryAgain} onPress={startUp} />}
      </EmptyState>
    </Screen>
  );
}
