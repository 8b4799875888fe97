import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { box } from './layout';
import { useColours } from './theme';

/** The round mark of a checked or chosen thing. Its parent carries the role. */
export function Tick({ on, size = 28 }: { on: boolean; size?: number }): ReactElement {
  const colours = useColours();
  const look = on ? { backgroundColor: colours.thread } : { borderWidth: 1.5, borderColor: colours.outline };
  return (
    <View style={[box.centre, { width: size, height: size, borderRadius: size / 2 }, look]}>
      {on && <Icon of={Check} size={size * 0.58} tone="page" stroke={3} />}
    </View>
  );
}
