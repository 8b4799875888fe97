import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { box } from './layout';

interface Props {
  label: string;
  /** Scrolls on one line from edge to edge, with this padding, instead of wrapping. */
  scrollInset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Holds radio buttons side by side. */
export function ChoiceGroup({ label, scrollInset, style, children }: Props): ReactElement {
  const wraps = scrollInset === undefined;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[wraps ? box.wrap : [styles.line, { paddingHorizontal: scrollInset }], style]}
    >
      {children}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', columnGap: 6 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
