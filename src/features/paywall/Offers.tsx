import { CloudOff, Smartphone } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOffers } from '../../data/premium/useOffers';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { premiumText } from '../../i18n/texts/premium';
import { Notice } from '../../ui/Notice';
import { useColours } from '../../ui/theme';
import { Checkout } from './Checkout';

export function Offers(): ReactElement {
  const text = useText(premiumText);
  const common = useText(commonText);
  const { thread } = useColours();
  const { shop, hasFailed, retry } = useOffers();
  if (shop) return <Checkout {...shop} />;
  if (shop === null) return <Notice icon={Smartphone} text={text.phoneOnly} />;
  if (hasFailed)
    return (
      <Notice warning icon={CloudOff} text={text.offersFailed} action={{ title: common.tryAgain, onPress: retry }} />
    );
  return <ActivityIndicator aria-label={text.loading} color={thread} style={styles.waiting} />;
}

// About as high as the offers, so that the links below don't jump.
const styles = StyleSheet.create({ waiting: { height: 298 } });
