import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_LAYOUTS, type CardLayout } from '../../domain/cards/cardPages';
import { useText } from '../../i18n/locale';
import { cardsText } from '../../i18n/texts/cards';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { aspectOf, Card } from './Card';
import type { CardContent } from './cardContent';

interface Props {
  /** What the miniatures show. */
  content: CardContent;
  value: CardLayout;
  onChange: (layout: CardLayout) => void;
}

const HEIGHT = 72;
const MINIATURE_PIXELS = 240;

export function LayoutPicker({ content, value, onChange }: Props): ReactElement {
  const text = useText(cardsText);
  const colours = useColours();
  const miniature = useDeferredValue<CardContent | null>(content, null);
  return (
    <View role="radiogroup" aria-label={text.layout} style={styles.row}>
      {(Object.keys(CARD_LAYOUTS) as CardLayout[]).map(layout => {
        const isChosen = layout === value;
        return (
          <Touchable
            key={layout}
            role="radio"
            aria-checked={isChosen}
            label={text.layouts[layout]}
            onPress={() => onChange(layout)}
            style={styles.choice}
          >
            <View style={[styles.ring, { borderColor: isChosen ? colours.thread : 'transparent' }]}>
              <View style={[styles.picture, { borderColor: colours.line }]}>
                {miniature ? (
                  <Card content={miniature} layout={layout} height={HEIGHT} pixels={MINIATURE_PIXELS} />
                ) : (
                  <View style={{ width: HEIGHT * aspectOf(layout), height: HEIGHT }} />
                )}
              </View>
            </View>
            <Text variant="caption" font={isChosen ? 'semibold' : 'regular'} tone={isChosen ? 'thread' : 'muted'}>
              {text.layouts[layout]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  choice: { alignItems: 'center', gap: 3, minWidth: 68, borderRadius: 11 },
  ring: { padding: 1.5, borderWidth: 2, borderRadius: 11 },
  picture: { overflow: 'hidden', borderWidth: 1, borderRadius: 7 },
});
