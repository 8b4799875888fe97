import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePlan } from '../../data/library';
import type { Plan } from '../../domain/model';
import { bagWeight } from '../../domain/packing/bagWeight';
import { lighterSwaps, makeSwaps, type Swap } from '../../domain/planner/lighterSwaps';
import { useFormat, useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { lightenText } from '../../i18n/texts/lighten';
import { slotNameText } from '../../i18n/texts/occasions';
import { planDetailText } from '../../i18n/texts/planDetail';
import { Button } from '../../ui/Button';
import { GarmentDrawing } from '../../ui/drawings/GarmentDrawing';
import { EmptyState } from '../../ui/EmptyState';
import { box, useLayout } from '../../ui/layout';
import { NavBar } from '../../ui/NavBar';
import { BottomBar, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Title } from '../../ui/Title';
import type { ScreenProps } from '../routes';
import { Gone } from '../shared/Gone';
import { saveChange } from '../shared/saveChange';
import { useOnce } from '../shared/useOnce';
import { SwapRow } from './SwapRow';
import { useTrip } from './useTrip';

const gramsOf = (swaps: readonly Swap[]) => swaps.reduce((sum, swap) => sum + swap.out.grams, 0);

function LightenBag({ plan }: { plan: Plan }): ReactElement {
  const text = useText(lightenText);
  const common = useText(commonText);
  const nameOf = useText(slotNameText);
  const format = useFormat();
  const navigation = useNavigation();
  const { side } = useLayout();
  const { trip } = useTrip(plan);
  const swaps = useMemo(() => lighterSwaps(trip), [trip]);
  const grams = useMemo(() => bagWeight(trip.wardrobe, trip.plan), [trip]);
  const once = useOnce();
  const make = (chosen: readonly Swap[]) =>
    once(async () => {
      await saveChange(makeSwaps(plan.id, chosen), { undo: text.swapped(format.weight(gramsOf(chosen))) });
      return false;
    });

  const header = (
    <View style={styles.header}>
      <Title variant="title" level={2}>
        {text.saving(format.weight(gramsOf(swaps)))}
      </Title>
      <Text tone="muted">{text.hint(format.weight(grams), format.weight(grams - gramsOf(swaps)))}</Text>
    </View>
  );
  return (
    <Screen>
      <NavBar title={useText(planDetailText).lighten} leave="back" onLeave={() => navigation.goBack()} />
      {swaps.length === 0 ? (
        <EmptyState
          picture={<GarmentDrawing type="backpack" colour="green" width={120} height={120} />}
          title={text.nothing}
          hint={text.nothingHint(format.weight(grams))}
        >
          <Button title={common.done} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <>
          <FlatList
            data={swaps}
            initialNumToRender={4}
            keyExtractor={swap => swap.out.id}
            contentContainerStyle={{ paddingHorizontal: side }}
            ListHeaderComponent={header}
            renderItem={({ item }) => (
              <SwapRow swap={item} slotName={nameOf(plan, item.slot)} onSwap={() => make([item])} />
            )}
          />
          {swaps.length > 1 && (
            <BottomBar line>
              <Button title={text.swapAll} onPress={() => make(swaps)} style={box.grow} />
            </BottomBar>
          )}
        </>
      )}
    </Screen>
  );
}

export function LightenBagScreen({ route }: ScreenProps<'LightenBag'>): ReactElement {
  const plan = usePlan(route.params.planId);
  return plan ? <LightenBag plan={plan} /> : <Gone />;
}

const styles = StyleSheet.create({ header: { gap: 6, paddingBottom: 16 } });
