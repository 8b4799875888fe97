import { type ReactElement, useState } from 'react';
import { usePlan } from '../../../data/library';
import type { IsoDate } from '../../../domain/dates';
import { type Expectation, FEELS } from '../../../domain/model';
import { editPlan } from '../../../domain/plans/editPlan';
import { useFormat, useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { weatherText } from '../../../i18n/texts/weather';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Chips';
import { SwitchRow } from '../../../ui/Row';
import { Segmented } from '../../../ui/Segmented';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { saveChange } from '../../shared/saveChange';

interface Props {
  planId: string;
  date: IsoDate;
  /** The days with no forecast. */
  openDates: IsoDate[];
  onClose: () => void;
}

export function ExpectationSheet({ planId, date, openDates, onClose }: Props): ReactElement {
  const text = useText(weatherText);
  const common = useText(commonText);
  const format = useFormat();
  const expectations = usePlan(planId)?.expectations ?? [];
  const existing = expectations.find(each => each.date === date);
  const [{ feel, wet }, setGuess] = useState<Omit<Expectation, 'date'>>(existing ?? { feel: 'mild', wet: false });
  const [forAll, setForAll] = useState(expectations.length === 0);

  function save(guess: Omit<Expectation, 'date'> | null) {
    const dates = forAll ? openDates : [date];
    const added = guess ? dates.map(each => ({ ...guess, date: each })) : [];
    onClose();
    return saveChange(
      editPlan(planId, plan => ({
        ...plan,
        expectations: [...plan.expectations.filter(each => !dates.includes(each.date)), ...added],
      })),
    );
  }

  const footer = (
    <>
      <Button title={common.save} onPress={() => save({ feel, wet })} />
      {existing && <Button kind="link" title={text.clear} onPress={() => save(null)} />}
    </>
  );
  return (
    <Sheet title={text.expectTitle} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted">
        {forAll ? text.expectHint : `${format.date(date, 'short')} · ${text.expectHint}`}
      </Text>
      <Chips
        label={text.temperature}
        choices={FEELS.map(value => ({ value, title: text.feel[value] }))}
        value={feel}
        onChange={chosen => setGuess({ feel: chosen, wet })}
      />
      <Segmented
        label={text.rain}
        choices={[
          { value: false, title: text.dry },
          { value: true, title: text.wet },
        ]}
        value={wet}
        onChange={chosen => setGuess({ feel, wet: chosen })}
      />
      {openDates.length > 1 && <SwitchRow title={text.allDays} value={forAll} onChange={setForAll} />}
    </Sheet>
  );
}
