import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { currentLibrary } from '../../../data/library';
import { extrasOf } from '../../../domain/packing/editList';
import { lineText, parseLines } from '../../../domain/packing/parseLines';
import { saveKit } from '../../../domain/packing/saveKit';
import { thingName } from '../../../domain/packing/things';
import { MAX_LENGTH } from '../../../domain/text';
import { useText } from '../../../i18n/locale';
import { textError } from '../../../i18n/textError';
import { commonText } from '../../../i18n/texts/common';
import { kitsText } from '../../../i18n/texts/kits';
import { packingToolsText } from '../../../i18n/texts/packingTools';
import { presetNames } from '../../../i18n/texts/presets';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Sheet } from '../../../ui/Sheet';
import { saveChange } from '../../shared/saveChange';
import { useDraft } from '../../shared/useDraft';
import { useOnce } from '../../shared/useOnce';
import { problemText } from '../addToList';
import type { SheetProps } from './SheetProps';

/** A kit is written like a note, one thing a line. A new one starts from the list's extras. */
export function KitEditorSheet({ kitId, plan, onShow }: SheetProps & { kitId: string | null }): ReactElement {
  const text = useText(kitsText);
  const tools = useText(packingToolsText);
  const common = useText(commonText);
  const names = useText(presetNames);
  const [kit] = useState(() => currentLibrary().kits.get(kitId ?? ''));
  const source = kit?.items ?? extrasOf(plan);
  const { value, update, finish } = useDraft(`kit/${kitId ?? 'new'}`, {
    name: kit?.name ?? '',
    things: source.map(thing => lineText(thingName(thing, names), thing.quantity ?? 1)).join('\n'),
  });
  const [checked, setChecked] = useState(false);
  const once = useOnce();

  const parsed = parseLines(value.things);
  const nameError = textError(value.name, MAX_LENGTH.kitName, true);
  const thingsError = 'problem' in parsed ? problemText(parsed) : parsed.lines.length === 0 ? common.required : null;
  const back = () => onShow({ kind: 'kits' });

  async function save() {
    setChecked(true);
    if (nameError || thingsError || 'problem' in parsed) return false;
    const saved = await saveChange(saveKit({ id: kitId, name: value.name, lines: parsed.lines, source }, names));
    if (saved) {
      finish();
      back();
    }
    return saved;
  }

  function remove(id: string) {
    finish();
    onShow(null);
    void saveChange(() => ({ remove: { kits: [id] } }), { undo: text.deleted });
  }

  return (
    <Sheet
      title={kit ? text.edit : text.create}
      onClose={back}
      footer={<Button title={common.save} onPress={() => once(save)} />}
    >
      <Field
        label={tools.name}
        value={value.name}
        onChangeText={name => update({ name })}
        error={checked ? nameError : null}
      />
      <Field
        multiline
        label={text.things}
        value={value.things}
        onChangeText={things => update({ things })}
        error={checked ? thingsError : null}
        style={styles.things}
      />
      {kit && <Button kind="danger" title={common.delete} onPress={() => remove(kit.id)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ things: { height: 200 } });
