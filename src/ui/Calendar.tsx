import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type IsoDate, toUtc } from '../domain/dates';
import { useFormat, useText } from '../i18n/locale';
import { planEditorText } from '../i18n/texts/planEditor';
import { IconButton } from './IconButton';
import { box } from './layout';
import { FixedText, Text } from './Text';
import { TARGET, useColours } from './theme';
import { Touchable } from './Touchable';

interface DayProps {
  date: IsoDate;
  mark: 'only' | 'first' | 'last' | 'between' | null;
  isToday: boolean;
  isPast: boolean;
  disabled: boolean;
  onPick: (date: IsoDate) => void;
}

const Day = memo(function Day({ date, mark, isToday, isPast, disabled, onPick }: DayProps) {
  const colours = useColours();
  const isEnd = mark !== null && mark !== 'between';
  return (
    <Touchable
      role="checkbox"
      aria-checked={mark !== null}
      label={useFormat().date(date, 'full')}
      disabled={disabled}
      onPress={() => onPick(date)}
      style={styles.cell}
    >
      {mark && mark !== 'only' && <View style={[styles.band, styles[mark], { backgroundColor: colours.cloth }]} />}
      <View
        style={[
          styles.disc,
          isToday && { borderWidth: 1, borderColor: colours.thread },
          isEnd && { backgroundColor: colours.thread },
        ]}
      >
        <Text tabular font={mark ? 'semibold' : 'regular'} tone={isEnd ? 'page' : isPast ? 'muted' : 'ink'}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
});

interface Props {
  first: IsoDate | null;
  last: IsoDate | null;
  today: IsoDate;
  min?: IsoDate;
  max?: IsoDate;
  onPick: (date: IsoDate) => void;
}

const monthOf = (date: IsoDate) => `${date.slice(0, 8)}01`;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function Calendar({ first, last, today, min, max, onPick }: Props): ReactElement {
  const format = useFormat();
  const text = useText(planEditorText);
  const [month, setMonth] = useState(monthOf(first ?? today));
  const gridStart = addDays(month, -((toUtc(month).getUTCDay() - format.firstWeekday + 7) % 7));

  function markOf(date: IsoDate): DayProps['mark'] {
    if (!first || !last || date < first || date > last) return null;
    return first === last ? 'only' : date === first ? 'first' : date === last ? 'last' : 'between';
  }

  return (
    <View role="group" aria-label={format.date(month, 'month')}>
      <View style={box.spread}>
        <IconButton
          icon={ChevronLeft}
          label={text.previousMonth}
          onPress={() => setMonth(monthOf(addDays(month, -1)))}
        />
        <Text font="semibold" centre aria-live="polite" style={box.shrink}>
          {format.date(month, 'month')}
        </Text>
        <IconButton icon={ChevronRight} label={text.nextMonth} onPress={() => setMonth(monthOf(addDays(month, 31)))} />
      </View>
      {/* Seven columns leave no room to grow; screen readers get each date in full. */}
      <FixedText value>
        <View aria-hidden style={styles.initials}>
          {WEEK.map(day => (
            <Text key={day} variant="caption" tone="muted" centre style={box.fill}>
              {format.date(addDays(gridStart, day), 'initial')}
            </Text>
          ))}
        </View>
        {WEEK.slice(0, 6).map(week => (
          <View key={week} style={styles.week}>
            {WEEK.map(day => {
              const date = addDays(gridStart, week * 7 + day);
              if (monthOf(date) !== month) return <View key={date} style={box.fill} />;
              const disabled = (min !== undefined && date < min) || (max !== undefined && date > max);
              return (
                <Day
                  key={date}
                  date={date}
                  mark={markOf(date)}
                  isToday={date === today}
                  isPast={date < today}
                  disabled={disabled}
                  onPick={onPick}
                />
              );
            })}
          </View>
        ))}
      </FixedText>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { flexDirection: 'row', paddingVertical: 4 },
  week: { flexDirection: 'row', height: TARGET },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', top: 4, bottom: 4 },
  first: { left: '50%', right: 0 },
  last: { left: 0, right: '50%' },
  between: { left: 0, right: 0 },
});
