import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { today } from '../data/clock';
import { undoOf, useLibrary } from '../data/library';
import { offerUndo, type UndoOffer, useUndoOffer } from '../data/undoOffer';
import { usedOf } from '../domain/premium/limits';
import { saveChange } from '../features/shared/saveChange';
import { useLimitGate } from '../features/shared/useLimitGate';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { Button } from '../ui/Button';
import { box, useLayout } from '../ui/layout';
import { Text } from '../ui/Text';
import { DARK, LIGHT, RADIUS, Theme, useColours } from '../ui/theme';

const OFFER_MS = 8000;

function Offer({ offer }: { offer: UndoOffer }): ReactElement | null {
  const common = useText(commonText);
  const gate = useLimitGate();
  const inverse = useColours() === DARK ? LIGHT : DARK;
  const { side } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const isPossible = useLibrary(library => undoOf(offer, library) !== null);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timer = setTimeout(() => offerUndo(null), OFFER_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  async function undo() {
    const woken = usedOf('plans', offer.before, today()) - usedOf('plans', offer.after, today());
    if (woken > 0 && !(await gate.admit('plans', woken))) return;
    await saveChange(library => undoOf(offer, library) ?? {});
    if (useUndoOffer.getState().offer === offer) offerUndo(null);
  }

  if (!isPossible) return null;
  return (
    <Theme value={inverse}>
      <View
        role="status"
        style={[
          box.spread,
          styles.bar,
          { left: side, right: side, bottom: bottom + 124, backgroundColor: inverse.cloth, borderColor: inverse.ink },
        ]}
      >
        <Text variant="small" style={styles.message}>
          {offer.message}
        </Text>
        <Button kind="link" title={common.undo} onPress={undo} />
      </View>
    </Theme>
  );
}

export function UndoBar(): ReactElement | null {
  const offer = useUndoOffer(state => state.offer);
  return offer && <Offer offer={offer} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderWidth: 1, paddingHorizontal: 16, borderRadius: RADIUS },
  message: { flex: 1, paddingVertical: 10 },
});
