import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GARMENTS, type Level, type Traits, UNLIMITED_WEARS } from '../../../domain/wardrobe/garments';
import { followsType, MAX_GRAMS, type PieceForm, usualDetails } from '../../../domain/wardrobe/pieceForm';
import { SMALL_UNIT } from '../../../domain/weight';
import { useFormat, useText } from '../../../i18n/locale';
import { pieceEditorText } from '../../../i18n/texts/pieceEditor';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Chips';
import { Labelled } from '../../../ui/Field';
import { Icon } from '../../../ui/Icon';
import { box } from '../../../ui/layout';
import { Row, SwitchRow } from '../../../ui/Row';
import { Stepper } from '../../../ui/Stepper';
import { WeightField } from '../../shared/WeightField';

/** One step beyond this, the stepper says "No limit". */
const MOST_WEARS = 10;

interface Props {
  form: PieceForm;
  onChange: (traits: Partial<Traits>) => void;
  /** Whether the weight field holds a weight. */
  onValidity: (isValid: boolean) => void;
}

function Weight({ form, onChange, onValidity }: Props): ReactElement {
  useEffect(() => () => onValidity(true), [onValidity]);
  return (
    <WeightField
      label={useText(pieceEditorText).weight}
      unit={SMALL_UNIT[useFormat().weightUnit]}
      grams={form.grams}
      maxGrams={MAX_GRAMS}
      onChange={(grams, isValid) => {
        onValidity(isValid);
        onChange({ grams: grams ?? GARMENTS[form.type].grams });
      }}
    />
  );
}

/** The layer switch, and folded away beneath it what the planner and the packing list go by. */
export function TraitsFields(props: Props): ReactElement {
  const { form, onChange } = props;
  const text = useText(pieceEditorText);
  const [isOpen, setOpen] = useState(false);
  const [resets, setResets] = useState(0);
  const isUsual = followsType(form);
  const isUnlimited = form.wears >= UNLIMITED_WEARS;

  const scale = (trait: 'warmth' | 'formality') => (
    <Labelled label={text[trait]}>
      <Chips
        label={text[trait]}
        choices={text[`${trait}Levels`].map((title, index) => ({ value: (index + 1) as Level, title }))}
        value={form[trait]}
        onChange={level => onChange({ [trait]: level })}
      />
    </Labelled>
  );

  function reset() {
    onChange(usualDetails(form.type));
    setResets(resets + 1);
  }

  return (
    <>
      <View style={box.stack}>
        <SwitchRow
          title={text.layer}
          detail={text.layerHint}
          value={form.isLayer}
          onChange={isLayer => onChange({ isLayer })}
        />
        <Row
          title={text.details}
          detail={isUsual ? text.followsType : text.ownDetails}
          aria-expanded={isOpen}
          end={<Icon of={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <>
          {scale('warmth')}
          {scale('formality')}
          <Weight key={`${form.type}/${resets}`} {...props} />
          <Labelled label={text.wears}>
            <Stepper
              label={text.wears}
              min={1}
              max={MOST_WEARS + 1}
              value={Math.min(form.wears, MOST_WEARS + 1)}
              shown={isUnlimited ? text.anyWears : String(form.wears)}
              onChange={wears => onChange({ wears: wears > MOST_WEARS ? UNLIMITED_WEARS : wears })}
            />
          </Labelled>
          {!isUsual && <Button kind="link" title={text.resetDetails} onPress={reset} />}
        </>
      )}
    </>
  );
}
