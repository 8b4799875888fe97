import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { box } from './layout';
import { Text } from './Text';
import { type Tone, useColours } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon, such as a picture. */
  start?: ReactNode;
  end?: ReactNode;
}

/** A line of a menu or a list, tappable as a whole. */
export function Row({ title, detail, icon, tone = 'ink', start, end, style, ...rest }: RowProps): ReactElement {
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {start ?? (icon && <Icon of={icon} tone={tone} />)}
      <View style={box.fill}>
        <Text font="medium" tone={tone}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {end}
    </Touchable>
  );
}

interface SwitchProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rest }: SwitchProps): ReactElement {
  const colours = useColours();
  const track = (
    <View
      style={[
        styles.track,
        value
          ? { backgroundColor: colours.thread, borderColor: colours.thread, alignItems: 'flex-end' }
          : { borderColor: colours.outline },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: value ? colours.page : colours.outline }]} />
    </View>
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} end={track} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 52, paddingVertical: 6, borderRadius: 8 },
  track: { width: 48, padding: 3, borderRadius: 15, borderWidth: 1.5 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
