import { CalendarDays } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { addDays, daysBetween } from '../../../domain/dates';
import { type PlanDraft, withDates } from '../../../domain/plans/planDraft';
import { type Dates, dayCount } from '../../../domain/plans/revisePlan';
import { useFormat, useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { planEditorText } from '../../../i18n/texts/planEditor';
import { Chips } from '../../../ui/Chips';
import { Labelled } from '../../../ui/Field';
import { Picker } from '../../../ui/Picker';
import { DatesSheet } from './DatesSheet';

interface Props {
  draft: PlanDraft;
  /** The dates of the plan being copied. */
  original?: Dates;
  error: string | null;
  onChange: (draft: PlanDraft) => void;
}

const REPEATS_IN_WEEKS = [1, 2, 4];

export function DatesField({ draft, original, error, onChange }: Props): ReactElement {
  const text = useText(planEditorText);
  const common = useText(commonText);
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { dates } = draft;
  const isTrip = draft.kind === 'trip';
  const label = isTrip ? text.dates : text.date;

  return (
    <Labelled label={label} error={error}>
      <Picker
        label={label}
        icon={CalendarDays}
        value={dates && format.range(dates.startDate, dates.endDate)}
        detail={dates && dayCount(dates) > 1 ? common.days(dayCount(dates)) : null}
        placeholder={isTrip ? text.chooseDates : text.chooseDate}
        onPress={() => setOpen(true)}
      />
      {original && dates && (
        <Chips
          label={text.copyPlan}
          choices={REPEATS_IN_WEEKS.map(weeks => ({ value: weeks * 7, title: text.weeksLater(weeks) }))}
          value={daysBetween(original.startDate, dates.startDate)}
          onChange={days =>
            onChange(
              withDates(draft, {
                startDate: addDays(original.startDate, days),
                endDate: addDays(original.endDate, days),
              }),
            )
          }
        />
      )}
      {isOpen && (
        <DatesSheet
          dates={dates}
          mode={original ? 'move' : isTrip ? 'range' : 'day'}
          onChange={chosen => onChange(withDates(draft, chosen))}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
