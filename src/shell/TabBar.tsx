import { Shirt, SlidersHorizontal, Tag } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tab } from '../features/routes';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { Icon } from '../ui/Icon';
import { useLayout } from '../ui/layout';
import { FixedText, Text } from '../ui/Text';
import { useColours } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  ['plans', Tag],
  ['wardrobe', Shirt],
  ['settings', SlidersHorizontal],
] as const;

export function TabBar({ current, onChange }: { current: Tab; onChange: (tab: Tab) => void }): ReactElement {
  const common = useText(commonText);
  const colours = useColours();
  const { side, largeText } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { borderColor: colours.line, paddingHorizontal: side - 12, paddingBottom: Math.max(bottom - 6, 4) },
      ]}
    >
      {/* Three names must share one line, so they grow only a little. */}
      <FixedText value>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(([tab, icon]) => {
            const selected = tab === current;
            const tone = selected ? 'thread' : 'muted';
            return (
              <Touchable key={tab} role="tab" aria-selected={selected} onPress={() => onChange(tab)} style={styles.tab}>
                <Icon of={icon} size={23} tone={tone} />
                <Text variant="caption" size={largeText ? 15 : 12} font={selected ? 'semibold' : 'medium'} tone={tone}>
                  {common[tab]}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </FixedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: 4 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, minHeight: 54, borderRadius: 12 },
});
