import type { ReactElement } from 'react';
import { useToday } from '../../data/clock';
import type { IsoDate } from '../../domain/dates';
import { Calendar } from '../../ui/Calendar';
import { Sheet } from '../../ui/Sheet';

interface Props {
  title: string;
  date: IsoDate;
  min: IsoDate;
  max: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

/** Picks one day of a plan. */
export function DaySheet({ title, date, min, max, onChange, onClose }: Props): ReactElement {
  function pick(picked: IsoDate) {
    onChange(picked);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar first={date} last={date} min={min} max={max} today={useToday()} onPick={pick} />
    </Sheet>
  );
}
