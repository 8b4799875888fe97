import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { box } from './layout';
import { Row } from './Row';
import { RADIUS, useColours } from './theme';

interface Props {
  label: string;
  icon: LucideIcon;
  value: string | null;
  placeholder?: string;
  detail?: string | null;
  onPress: () => void;
  /** Further buttons at its end. */
  children?: ReactNode;
}

/** Looks like a text field, and opens a sheet to choose its value. */
export function Picker({ label, icon, value, placeholder = '', detail, onPress, children }: Props): ReactElement {
  const title = value ?? placeholder;
  return (
    <View style={[styles.picker, { backgroundColor: useColours().cloth }]}>
      <Row
        label={[`${label}: ${title}`, detail].filter(Boolean).join(', ')}
        icon={icon}
        title={title}
        detail={detail}
        tone={value === null ? 'muted' : 'ink'}
        onPress={onPress}
        style={[box.fill, styles.row]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  row: { paddingHorizontal: 16, paddingVertical: 8, gap: 12, borderRadius: RADIUS },
});
