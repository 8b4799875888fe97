import { Plus, X } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeOffer } from '../../domain/packing/editList';
import { type BuiltInKit, kitItems } from '../../domain/packing/kits';
import { thingName } from '../../domain/packing/things';
import { editPlan } from '../../domain/plans/editPlan';
import { useText } from '../../i18n/locale';
import { kitNames } from '../../i18n/texts/kits';
import { packingText } from '../../i18n/texts/packing';
import { presetNames } from '../../i18n/texts/presets';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { box, useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, TARGET, useColours } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { saveChange } from '../shared/saveChange';
import { addToList } from './addToList';
import { KIT_ICONS } from './presetIcons';

interface Props {
  planId: string;
  kit: BuiltInKit;
  onOpen: (kit: BuiltInKit) => void;
}

/** A kit on offer, outlined in stitches like everything that is not there yet. */
export const SuggestionRow = memo(function SuggestionRow({ planId, kit, onOpen }: Props) {
  const text = useText(packingText);
  const name = useText(kitNames)[kit];
  const names = useText(presetNames);
  const { largeText } = useLayout();
  const things = kitItems(kit);
  return (
    <View style={[styles.offer, { borderColor: useColours().outline }]}>
      <Touchable onPress={() => onOpen(kit)} style={styles.about}>
        {!largeText && <Icon of={KIT_ICONS[kit]} size={22} tone="muted" />}
        <View style={box.fill}>
          <Text font="medium">{name}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {things.map(thing => thingName(thing, names)).join(', ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        size={18}
        tone="muted"
        label={text.declineKit(name)}
        onPress={() => saveChange(editPlan(planId, plan => closeOffer(plan, kit)))}
      />
      <IconButton icon={Plus} tone="thread" label={text.addKit(name)} onPress={() => addToList(planId, things, kit)} />
    </View>
  );
});

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  about: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TARGET,
    paddingLeft: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
});
