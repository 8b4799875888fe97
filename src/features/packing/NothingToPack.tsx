import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/locale';
import { packingText } from '../../i18n/texts/packing';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Title } from '../../ui/Title';

export function NothingToPack({ onAddLooks }: { onAddLooks: () => void }): ReactElement {
  const text = useText(packingText);
  return (
    <View style={styles.empty}>
      <Title level={2} size={26} centre>
        {text.emptyTitle}
      </Title>
      <Text tone="muted" centre>
        {text.emptyHint}
      </Text>
      <Button small title={text.addLooks} onPress={onAddLooks} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 32 },
});
