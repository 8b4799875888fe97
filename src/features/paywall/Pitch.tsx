import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_LIMITS } from '../../domain/premium/limits';
import { useText } from '../../i18n/locale';
import { premiumText } from '../../i18n/texts/premium';
import { Icon } from '../../ui/Icon';
import { box } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { Routes } from '../routes';

type Reason = NonNullable<Routes['Paywall']>['reason'];

/** Why the Paywall opened, and what Premium lifts. */
export function Pitch({ reason, compact }: { reason: Reason; compact: boolean }): ReactElement {
  const text = useText(premiumText);
  const [before, stressed, after] = text.headline;
  const size = compact ? 28 : 38;
  const why =
    reason === 'plans' || reason === 'pieces'
      ? text.reason[reason](FREE_LIMITS[reason])
      : text.reason[reason === 'mark' ? reason : 'none'];
  return (
    <View style={styles.pitch}>
      <Text role="heading" aria-level={2} variant="title" size={size} centre>
        {before}
        <Text variant="title" size={size} font="italic">
          {stressed}
        </Text>
        {after}
      </Text>
      <Text variant="small" tone="muted" centre>
        {why}
      </Text>
      <View role="list" style={styles.benefits}>
        {text.benefits.map(benefit => (
          <View key={benefit} role="listitem" style={box.row}>
            <Icon of={Check} size={18} tone="thread" stroke={2.5} />
            <Text variant={compact ? 'small' : 'body'} font="medium" style={box.shrink}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: 4 },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: 5, marginTop: 10 },
});
