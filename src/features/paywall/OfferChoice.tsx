import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offer } from '../../data/premium/useOffers';
import { useFormat, useText } from '../../i18n/locale';
import { premiumText } from '../../i18n/texts/premium';
import { box } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, useColours } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { Touchable } from '../../ui/Touchable';
import { priceText } from './priceText';

interface Props {
  offers: readonly Offer[];
  chosen: Offer;
  onChoose: (offer: Offer) => void;
}

/** Rounded down, so that it never promises more than it gives. */
function percentSaved(offer: Offer, offers: readonly Offer[]): number {
  const monthly = offers.find(each => each.period === 'monthly');
  return offer.period === 'yearly' && monthly ? Math.floor(100 - (100 * offer.amount) / (12 * monthly.amount)) : 0;
}

/** The stores ask that the amount billed be the most prominent price, so it is the only one. */
export function OfferChoice({ offers, chosen, onChoose }: Props): ReactElement {
  const text = useText(premiumText);
  const format = useFormat();
  const colours = useColours();
  return (
    <View role="radiogroup" aria-label={text.premium} style={box.stack}>
      {offers.map(offer => {
        const isChosen = offer === chosen;
        const saved = percentSaved(offer, offers);
        const ground = {
          borderColor: isChosen ? colours.thread : colours.cloth,
          backgroundColor: isChosen ? colours.page : colours.cloth,
        };
        return (
          <Touchable
            key={offer.productId}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(offer)}
            style={[styles.offer, ground]}
          >
            <Tick on={isChosen} size={24} />
            <View style={styles.words}>
              <View>
                <Text variant="heading">{text.period[offer.period]}</Text>
                {saved > 0 && (
                  <Text variant="caption" font="semibold" tone="thread">
                    {text.saving(format.percent(saved))}
                  </Text>
                )}
              </View>
              <Text font="semibold" style={box.shrink}>
                {text.per[offer.period](priceText(offer))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
