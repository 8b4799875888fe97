import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { dismissSkipped, useImport } from '../../../data/importPhotos';
import { useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { photoImportText } from '../../../i18n/texts/photoImport';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/theme';
import { refusalText } from '../refusalText';
import { Remark } from './Remark';

const MOST_IN_PLACE = 2;

/** Names each file that did not become a piece, and says why. */
export function SkippedFiles(): ReactElement | null {
  const text = useText(photoImportText);
  const common = useText(commonText);
  const skipped = useImport(progress => progress.skipped);
  const [isOpen, setOpen] = useState(false);
  if (skipped.length === 0) return null;

  const title = text.skipped(skipped.length);
  const isLong = skipped.length > MOST_IN_PLACE;
  const lines = isLong ? [title] : skipped.map(skip => `${text.skippedFile(skip.file)} ${refusalText(skip)}`);
  return (
    <>
      <Remark
        warning
        text={lines.join('\n')}
        action={isLong ? { title: text.showAll, onPress: () => setOpen(true) } : undefined}
        dismiss={{ label: common.close, onPress: dismissSkipped }}
      />
      {isOpen && (
        <Sheet tall title={title} onClose={() => setOpen(false)}>
          <FlatList
            data={skipped}
            tabIndex={0}
            renderItem={({ item }) => (
              <View style={styles.file}>
                <Text font="medium">{item.file}</Text>
                <Text variant="small" tone="muted">
                  {refusalText(item)}
                </Text>
              </View>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ file: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
