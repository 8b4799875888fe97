import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../i18n/locale';
import { plansText } from '../../../i18n/texts/plans';
import { Button } from '../../../ui/Button';
import { GarmentDrawing } from '../../../ui/drawings/GarmentDrawing';
import { EmptyState } from '../../../ui/EmptyState';
import { useLayout } from '../../../ui/layout';
import { TagFrame } from '../../../ui/TagFrame';

interface Props {
  onCreate: () => unknown;
  onTrySample: () => unknown;
}

export function NoPlans({ onCreate, onTrySample }: Props): ReactElement {
  const text = useText(plansText);
  const { height, largeText } = useLayout();
  const picture = (
    <TagFrame occasion="vacation" end="top" width={200} minHeight={226} style={styles.tag}>
      <View style={styles.jeans}>
        <GarmentDrawing type="jeans" colour="blue" width={92} height={160} />
      </View>
      <View style={styles.top}>
        <GarmentDrawing type="sweater" colour="red" width={112} height={104} />
      </View>
      <View style={styles.shoes}>
        <GarmentDrawing type="loafers" colour="brown" width={62} height={58} />
      </View>
    </TagFrame>
  );
  return (
    <EmptyState
      title={text.none}
      hint={text.noneHint}
      picture={!largeText && <View style={height < 720 && styles.small}>{picture}</View>}
    >
      <Button title={text.create} onPress={onCreate} />
      <Button kind="outline" title={text.trySample} onPress={onTrySample} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // Keeps both ways to begin in view on a short screen.
  small: { marginVertical: -56, transform: [{ scale: 0.6 }] },
  tag: { marginTop: 36, transform: [{ rotate: '-3deg' }] },
  jeans: { position: 'absolute', left: 96, top: 50, transform: [{ rotate: '4deg' }] },
  top: { position: 'absolute', left: 10, top: 50, transform: [{ rotate: '-4deg' }] },
  shoes: { position: 'absolute', left: 32, top: 154 },
});
