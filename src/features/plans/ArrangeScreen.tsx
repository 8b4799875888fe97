import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlan } from '../../data/library';
import { siblingsOf } from '../../domain/plans/slots';
import { useText } from '../../i18n/locale';
import { planDetailText } from '../../i18n/texts/planDetail';
import { box, useLayout } from '../../ui/layout';
import { NavBar } from '../../ui/NavBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { Gone } from '../shared/Gone';
import { SortableSlots } from './arrange/SortableSlots';

export function ArrangeScreen({ route, navigation }: ScreenProps<'Arrange'>): ReactElement {
  const text = useText(planDetailText);
  const plan = usePlan(route.params.planId);
  const { side } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  if (!plan) return <Gone />;
  const groups = plan.slots
    .map(slot => siblingsOf(plan, slot))
    .filter((group, index) => group.length > 1 && group[0] === plan.slots[index]);

  return (
    <Screen>
      <NavBar leave="back" title={text.arrange} onLeave={() => navigation.goBack()} />
      <GestureHandlerRootView style={box.fill}>
        <Animated.ScrollView
          ref={scroller}
          contentContainerStyle={[styles.page, { paddingHorizontal: side, paddingBottom: 32 + bottom }]}
        >
          <Text variant="small" tone="muted">
            {groups.length > 0 ? text.arrangeHint : text.arrangeNothing}
          </Text>
          {groups.map(slots => (
            <SortableSlots key={`${slots[0]?.kind}${slots[0]?.date}`} plan={plan} slots={slots} scroller={scroller} />
          ))}
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: 20, paddingTop: 4 } });
