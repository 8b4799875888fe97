import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackItem } from '../../domain/model';
import { toggleItem } from '../../domain/packing/editList';
import type { BuiltInKit } from '../../domain/packing/kits';
import { editPlan } from '../../domain/plans/editPlan';
import { lightHaptic } from '../../platform/haptics';
import { box, useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Title } from '../../ui/Title';
import { saveChange } from '../shared/saveChange';
import { ItemRow } from './ItemRow';
import type { ListRow } from './listRows';
import { SuggestionRow } from './SuggestionRow';
import { TakeOutRow } from './TakeOutRow';

export interface PackingListHandle {
  /** Scrolls to the newest extra as soon as the rows hold it. */
  followExtras: () => void;
  toTop: () => void;
}

interface Props {
  planId: string;
  rows: ListRow[];
  editing: boolean;
  header: ReactElement;
  onEdit: (item: PackItem) => void;
  onOpenKit: (kit: BuiltInKit) => void;
  ref: Ref<PackingListHandle>;
}

const Heading = memo(function Heading({ title, count }: { title: string; count?: string }) {
  return (
    <View style={[box.spread, styles.heading]}>
      <Title level={2} style={box.shrink}>
        {title}
      </Title>
      <Text variant="small" size={13} tone="muted" tabular>
        {count}
      </Text>
    </View>
  );
});

const keyOf = (row: ListRow) => row.key;
const kindOf = (row: ListRow) => row.kind;
const UNDO_BAR_ROOM = 72;
const NO_ANCHOR = { disabled: true };

export function PackingList({ planId, rows, editing, header, onEdit, onOpenKit, ref }: Props): ReactElement {
  const { side } = useLayout();
  const list = useRef<FlashListRef<ListRow>>(null);
  const follows = useRef(false);
  useImperativeHandle(ref, () => ({
    followExtras: () => void (follows.current = true),
    toTop: () => list.current?.scrollToOffset({ offset: 0, animated: true }),
  }));

  const lastItem = rows.map(kindOf).lastIndexOf('item');
  const lastKey = rows[lastItem]?.key;
  useEffect(() => {
    if (follows.current && lastKey)
      void list.current?.scrollToIndex({ index: lastItem, viewPosition: 0.6, animated: true });
    follows.current = false;
  }, [lastItem, lastKey]);

  const toggle = useCallback(
    (item: PackItem) => {
      if (!item.packed) lightHaptic();
      void saveChange(editPlan(planId, toggleItem(item.id)));
    },
    [planId],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow }) => {
      if (row.kind === 'heading') return <Heading title={row.title} count={row.count} />;
      if (row.kind === 'suggestion') return <SuggestionRow planId={planId} kit={row.kit} onOpen={onOpenKit} />;
      if (row.kind === 'takeOut') return <TakeOutRow planId={planId} line={row.line} />;
      return <ItemRow {...row.line} editing={editing} onToggle={toggle} onEdit={onEdit} />;
    },
    [planId, editing, toggle, onEdit, onOpenKit],
  );

  return (
    <FlashList
      ref={list}
      testID="packing-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: side, paddingBottom: UNDO_BAR_ROOM }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'baseline', paddingTop: 14, paddingBottom: 4 } });
