import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Shuffle } from 'lucide-react-native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlan } from '../../data/library';
import type { Pin, Plan } from '../../domain/model';
import { acceptLooks } from '../../domain/planner/acceptLooks';
import type { DescribedLook } from '../../domain/planner/describeLooks';
import { wearing } from '../../domain/planner/Trip';
import { useText } from '../../i18n/locale';
import { slotNameText } from '../../i18n/texts/occasions';
import { planDetailText } from '../../i18n/texts/planDetail';
import { plannerText } from '../../i18n/texts/planner';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { NavBar } from '../../ui/NavBar';
import { BottomBar, Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { Gone } from '../shared/Gone';
import { saveChange } from '../shared/saveChange';
import { useOnce } from '../shared/useOnce';
import { NothingToPlan } from './NothingToPlan';
import { PinSheet } from './PinSheet';
import { ProposalHeader } from './ProposalHeader';
import { ProposedLooks } from './ProposedLooks';
import { SwapSheet } from './SwapSheet';
import { useProposal } from './useProposal';
import { useTrip } from './useTrip';

function PlanForMe({ plan }: { plan: Plan }): ReactElement {
  const text = useText(plannerText);
  const title = useText(planDetailText).planForMe;
  const nameOf = useText(slotNameText);
  const navigation = useNavigation();
  const { width } = useLayout();
  const { trip, weather } = useTrip(plan);
  const [accepting, setAccepting] = useState(false);
  const [pinRule, setPinRule] = useState<Pin['rule'] | null>(null);
  const [openSlotId, setOpenSlotId] = useState<string | null>(null);
  const state = useProposal(trip, !useIsFocused() || accepting || pinRule !== null);
  const { shown } = state;
  const dressedTrip = useMemo(() => shown && wearing(shown.trip, shown.looks), [shown]);
  const looks = shown?.proposal.looks ?? [];
  const openLook = looks.find(look => look.outing.slot.id === openSlotId);
  const once = useOnce();
  const open = useCallback(
    (look: DescribedLook) => (look.missing ? navigation.navigate('AddBasics') : setOpenSlotId(look.outing.slot.id)),
    [navigation],
  );

  const accept = () =>
    once(async () => {
      if (!shown) return false;
      setAccepting(true);
      const saved = await saveChange(acceptLooks(plan.id, shown.looks), { undo: text.accepted });
      if (saved) {
        state.finish();
        navigation.goBack();
      } else setAccepting(false);
      return saved;
    });

  const bar = <NavBar title={title} leave="close" measure="wide" onLeave={state.close} />;
  const isDressed = !accepting && trip.outings.every(outing => outing.pieces.length > 0);
  if (isDressed || trip.wardrobe.pieces.size === 0) {
    return (
      <Screen>
        {bar}
        <NothingToPlan because={isDressed ? 'allDressed' : 'noClothes'} />
      </Screen>
    );
  }

  return (
    <Screen>
      {bar}
      <ProposedLooks
        plan={plan}
        weather={weather}
        state={state}
        header={<ProposalHeader plan={plan} state={state} onPins={setPinRule} />}
        onOpen={open}
      />
      <BottomBar line>
        <Button
          title={text.accept}
          disabled={state.working || !looks.some(look => !look.isOwn && !look.missing)}
          onPress={accept}
          style={styles.main}
        />
        <Button
          kind="outline"
          icon={width < 340 ? undefined : Shuffle}
          title={text.another}
          onPress={state.tryAnother}
        />
      </BottomBar>
      {pinRule && (
        <PinSheet plan={plan} rule={pinRule} proposed={shown?.proposal.pieces ?? []} onClose={() => setPinRule(null)} />
      )}
      {openLook && dressedTrip && (
        <SwapSheet
          trip={dressedTrip}
          look={openLook}
          name={nameOf(plan, openLook.outing.slot)}
          onSwap={pieces => state.replace(openLook.outing.slot.id, pieces)}
          onClose={() => setOpenSlotId(null)}
        />
      )}
    </Screen>
  );
}

export function PlanForMeScreen({ route }: ScreenProps<'PlanForMe'>): ReactElement {
  const plan = usePlan(route.params.planId);
  return plan ? <PlanForMe key={plan.id} plan={plan} /> : <Gone />;
}

const styles = StyleSheet.create({ main: { flexGrow: 1, flexShrink: 1 } });
