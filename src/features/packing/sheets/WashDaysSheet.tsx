import type { ReactElement } from 'react';
import { View } from 'react-native';
import { eachDay } from '../../../domain/dates';
import { toggleWashDay } from '../../../domain/packing/editList';
import { daysWithoutWash } from '../../../domain/packing/packItem';
import { editPlan } from '../../../domain/plans/editPlan';
import { useFormat, useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { packingToolsText } from '../../../i18n/texts/packingTools';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chips';
import { box } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { saveChange } from '../../shared/saveChange';
import type { SheetProps } from './SheetProps';

/** Beyond this many days, "Wed 12" could be either of two months. */
const SHORT_TRIP = 27;

export function WashDaysSheet({ plan, onShow }: SheetProps): ReactElement {
  const text = useText(packingToolsText);
  const common = useText(commonText);
  const format = useFormat();
  const days = eachDay(plan.startDate, plan.endDate).slice(0, -1);
  const close = () => onShow(null);
  const footer = (
    <>
      <Text variant="small" font="medium" centre aria-live="polite">
        {text.packFor(daysWithoutWash(plan))}
      </Text>
      <Button title={common.done} onPress={close} />
    </>
  );
  return (
    <Sheet title={text.washDays} onClose={close} footer={footer}>
      <Text tone="muted">{text.washHint}</Text>
      <View style={box.wrap}>
        {days.map(date => (
          <Chip
            key={date}
            role="checkbox"
            title={days.length > SHORT_TRIP ? format.date(date, 'dayMonth') : format.day(date)}
            selected={plan.washDates.includes(date)}
            onPress={() => saveChange(editPlan(plan.id, toggleWashDay(date)))}
          />
        ))}
      </View>
    </Sheet>
  );
}
