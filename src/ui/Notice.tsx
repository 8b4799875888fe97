import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, useColours } from './theme';

interface Props {
  text: string;
  icon?: LucideIcon;
  warning?: boolean;
  action?: { title: string; onPress: () => unknown };
}

/** A calm line that says something and may offer one way on. */
export function Notice({ text, icon, warning, action }: Props): ReactElement {
  const colours = useColours();
  const tone = warning ? 'warning' : 'ink';
  return (
    <View role="status" style={[styles.notice, { backgroundColor: warning ? colours.warningGround : colours.cloth }]}>
      <View style={styles.message}>
        {icon && <Icon of={icon} size={17} tone={tone} />}
        <Text variant="small" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button kind="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
