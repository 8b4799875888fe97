import { ChevronLeft, X } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { IconButton } from './IconButton';
import { box, type Measure, useLayout } from './layout';
import { Text } from './Text';
import { Title } from './Title';

interface Props {
  title?: string;
  /** `close` is for editors, `back` for places. */
  leave: 'back' | 'close';
  onLeave: () => unknown;
  measure?: Measure;
  /** The action on the right. */
  children?: ReactNode;
}

export function NavBar({ title, leave, onLeave, measure, children }: Props): ReactElement {
  const common = useText(commonText);
  const { side, largeText } = useLayout(measure);
  // The title is centred while it fits, and gives way to a wide action.
  const [actionWidth, setActionWidth] = useState(0);
  const heading = !!title && (
    <Text role="heading" aria-level={1} font="semibold" centre={!largeText} numberOfLines={2} style={box.shrink}>
      {title}
    </Text>
  );
  return (
    <View style={{ paddingHorizontal: side }}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon={leave === 'back' ? ChevronLeft : X}
            label={common[leave]}
            onPress={onLeave}
            style={styles.leave}
          />
        </View>
        {!largeText && heading}
        <View style={[styles.side, styles.end, { minWidth: Math.max(actionWidth, 36) }]}>
          <View style={styles.action} onLayout={event => setActionWidth(event.nativeEvent.layout.width)}>
            {children}
          </View>
        </View>
      </View>
      {largeText && heading}
    </View>
  );
}

/** The large title of a tab, with its actions. */
export function TabHeader({
  title,
  measure,
  children,
}: Pick<Props, 'measure' | 'children'> & { title: string }): ReactElement {
  return (
    <View style={[styles.header, { paddingHorizontal: useLayout(measure).side }]}>
      <Title variant="display" level={1} style={box.shrink}>
        {title}
      </Title>
      <View style={box.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, gap: 8 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 36 },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { flexDirection: 'row', alignItems: 'center' },
  leave: { marginLeft: -12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 68,
    paddingTop: 12,
    paddingBottom: 8,
  },
});
