import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepAsSpare, takeOut } from '../../domain/packing/editList';
import { editPlan } from '../../domain/plans/editPlan';
import { useText } from '../../i18n/locale';
import { packingText } from '../../i18n/texts/packing';
import { Button } from '../../ui/Button';
import { box } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { saveChange } from '../shared/saveChange';
import { ItemPicture } from './ItemPicture';
import type { ItemLine } from './ItemRow';

/** A packed piece that no look needs any more. */
export function TakeOutRow({ planId, line }: { planId: string; line: ItemLine }): ReactElement {
  const text = useText(packingText);
  const { item, piece, name } = line;
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <ItemPicture piece={piece} />
      <View style={box.fill}>
        <Text font="medium">{name}</Text>
        <View style={[box.wrap, styles.actions]}>
          <Button
            kind="link"
            title={text.takenOut}
            onPress={() => saveChange(editPlan(planId, takeOut(item.id)), { undo: text.removed(name) })}
          />
          <Button kind="link" title={text.keep} onPress={() => saveChange(editPlan(planId, keepAsSpare(item.id)))} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingTop: 5 },
  actions: { columnGap: 20, marginTop: -8 },
});
