import { ArrowUp, Ellipsis, Plus } from 'lucide-react-native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseLines } from '../../domain/packing/parseLines';
import { typedThings } from '../../domain/packing/things';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { packingText } from '../../i18n/texts/packing';
import { presetNames } from '../../i18n/texts/presets';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Input } from '../../ui/Input';
import { box, useLayout } from '../../ui/layout';
import { BottomBar } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useDraft } from '../shared/useDraft';
import { addToList, problemText } from './addToList';

const hasLines = (text: string) => /[\r\n]/.test(text);

interface Props {
  planId: string;
  onAdd: () => void;
  onMore: () => void;
}

export const AddItemBar = memo(function AddItemBar({ planId, onAdd, onMore }: Props) {
  const text = useText(packingText);
  const common = useText(commonText);
  const names = useText(presetNames);
  const { width, largeText } = useLayout();
  const { value, update } = useDraft(`item/${planId}`, { typed: '' });
  const [error, setError] = useState<string | null>(null);
  const { typed } = value;

  async function add(entry: string) {
    const parsed = parseLines(entry);
    if ('problem' in parsed) return setError(problemText(parsed));
    update({ typed: '' });
    if (parsed.lines.length === 0) return;
    onAdd();
    if (!(await addToList(planId, typedThings(parsed.lines, names)))) update(now => ({ typed: now.typed || entry }));
  }

  function type(entry: string) {
    setError(null);
    update({ typed: entry });
    // Return submits, so line breaks come only from pasting.
    if (hasLines(entry) && !hasLines(typed)) void add(entry);
  }

  return (
    <BottomBar line>
      <View style={[box.stack, !largeText && box.fill]}>
        {error && (
          <Text role="alert" variant="small" tone="danger">
            {error}
          </Text>
        )}
        <View style={box.row}>
          <View style={[box.fill, styles.middle]}>
            <Input
              label={text.addLabel}
              placeholder={largeText ? common.add : width < 330 ? text.addLabel : text.addHint}
              value={typed}
              onChangeText={type}
              onSubmitEditing={() => void add(typed)}
              // A single-line field would turn pasted line breaks into spaces.
              multiline
              submitBehavior="submit"
              enterKeyHint="done"
              style={[styles.input, hasLines(typed) && styles.tall]}
            />
            <View style={styles.plus}>
              <Icon of={Plus} size={18} tone="muted" />
            </View>
          </View>
          {typed.trim() === '' ? (
            <IconButton icon={Ellipsis} label={common.more} onPress={onMore} style={styles.end} />
          ) : (
            <IconButton icon={ArrowUp} filled label={common.add} onPress={() => add(typed)} style={styles.end} />
          )}
        </View>
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  input: {
    borderRadius: 26,
    paddingLeft: 44,
    paddingRight: 8,
    paddingTop: 16,
    maxHeight: 140,
    textAlignVertical: 'top',
  },
  tall: { height: 140 },
  plus: { position: 'absolute', left: 17, pointerEvents: 'none' },
  end: { marginRight: -10 },
});
