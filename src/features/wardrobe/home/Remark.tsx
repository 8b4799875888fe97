import { X } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { box } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { RADIUS, useColours } from '../../../ui/theme';

interface Props extends ComponentProps<typeof Notice> {
  dismiss: { label: string; onPress: () => unknown };
}

/** A notice that can be sent away. */
export function Remark({ dismiss, ...notice }: Props): ReactElement {
  const { warningGround, cloth } = useColours();
  return (
    <View style={[styles.remark, { backgroundColor: notice.warning ? warningGround : cloth }]}>
      <View style={[box.fill, styles.notice]}>
        <Notice {...notice} />
      </View>
      <IconButton icon={X} size={18} tone={notice.warning ? 'warning' : 'muted'} {...dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  notice: { marginRight: -16 },
});
