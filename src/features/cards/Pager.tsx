import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useText } from '../../i18n/locale';
import { cardsText } from '../../i18n/texts/cards';
import { IconButton } from '../../ui/IconButton';
import { box } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  index: number;
  count: number;
  /** "Card 2 of 5" */
  place: string;
  onChange: (index: number) => void;
}

/** Goes round, so that the last card is one tap from the first. */
export function Pager({ index, count, place, onChange }: Props): ReactElement {
  const text = useText(cardsText);
  return (
    <View style={[box.row, box.centre]}>
      <IconButton icon={ChevronLeft} label={text.previous} onPress={() => onChange((index + count - 1) % count)} />
      <Text variant="small" font="medium" tabular centre aria-live="polite" style={box.shrink}>
        {place}
      </Text>
      <IconButton icon={ChevronRight} label={text.next} onPress={() => onChange((index + 1) % count)} />
    </View>
  );
}
