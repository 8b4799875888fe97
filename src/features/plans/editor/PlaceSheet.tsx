import { MapPin, PenLine } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePlaceSearch } from '../../../data/usePlaceSearch';
import type { Place } from '../../../domain/model';
import { whereabouts } from '../../../domain/plans/stops';
import { cleanText, cutText, MAX_LENGTH } from '../../../domain/text';
import { useLanguage, useText } from '../../../i18n/locale';
import { planEditorText } from '../../../i18n/texts/planEditor';
import { Input } from '../../../ui/Input';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/theme';

interface Props {
  title: string;
  initial: string;
  onPick: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSheet({ title, initial, onPick, onClose }: Props): ReactElement {
  const text = useText(planEditorText);
  const [typed, setTyped] = useState(initial);
  const name = cutText(cleanText(typed), MAX_LENGTH.place);
  const { places, state } = usePlaceSearch(name, useLanguage());
  const problem =
    state === 'failed' ? text.searchFailed : state === 'done' && places.length === 0 ? text.noMatches : null;

  function pick(place: Place) {
    onPick(place);
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={styles.inset}>
        <Input
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          label={text.searchPlace}
          placeholder={text.searchPlace}
          enterKeyHint="search"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => state === 'done' && places[0] && pick(places[0])}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inset}>
        {places.map((place, index) => (
          <Row key={index} icon={MapPin} title={place.name} detail={whereabouts(place)} onPress={() => pick(place)} />
        ))}
        {problem && (
          <Text role="status" variant="small" tone="muted" style={styles.problem}>
            {problem}
          </Text>
        )}
        {name !== '' && (
          <Row
            icon={PenLine}
            tone="muted"
            title={text.useTyped(name)}
            detail={text.withoutWeather}
            onPress={() => pick({ name, region: null, country: null, position: null })}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  problem: { paddingVertical: 8 },
});
