import { type ReactElement, useState } from 'react';
import { GRAMS_IN, parseWeight, type WeightUnit } from '../../domain/weight';
import { useFormat, useText } from '../../i18n/locale';
import { weightText } from '../../i18n/texts/weight';
import { Field } from '../../ui/Field';

interface Props {
  label: string;
  unit: WeightUnit;
  /** What the field opens with. Give it a new `key` to show another value. */
  grams: number | null;
  maxGrams: number;
  /** Null for an empty field. While the text is no weight, it hands back what it opened with. */
  onChange: (grams: number | null, isValid: boolean) => unknown;
}

export function WeightField({ label, unit, grams, maxGrams, onChange }: Props): ReactElement {
  const format = useFormat();
  const text = useText(weightText);
  const inUnit = (weight: number) => format.number(weight / GRAMS_IN[unit], 2);
  const [opening] = useState(grams);
  const [typed, setTyped] = useState(grams === null ? '' : inUnit(grams));
  const [isValid, setValid] = useState(true);

  function type(value: string) {
    const weight = parseWeight(value, unit);
    const isBlank = /^\s*[.,]?$/.test(value);
    const valid = isBlank || (weight !== null && weight <= maxGrams);
    setTyped(value);
    setValid(valid);
    onChange(valid ? weight : opening, valid);
  }

  return (
    <Field
      label={`${label} (${unit})`}
      inputMode="decimal"
      value={typed}
      onChangeText={type}
      error={isValid ? null : text.invalid(`${format.number(Math.floor(maxGrams / GRAMS_IN[unit]))}\u00a0${unit}`)}
    />
  );
}
