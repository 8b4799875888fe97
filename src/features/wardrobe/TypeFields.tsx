import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category, type Colour, type GarmentType, typesOf } from '../../domain/wardrobe/garments';
import { useText } from '../../i18n/locale';
import { categoryText } from '../../i18n/texts/categories';
import { garmentText } from '../../i18n/texts/garments';
import { pieceEditorText } from '../../i18n/texts/pieceEditor';
import { Chips } from '../../ui/Chips';
import { GarmentDrawing } from '../../ui/drawings/GarmentDrawing';
import { Labelled } from '../../ui/Field';
import { box } from '../../ui/layout';
import { LIGHT } from '../../ui/theme';

interface Props {
  category: Category | null;
  type: GarmentType | null;
  /** Of the small drawings. */
  colour: Colour | null;
  onCategory: (category: Category) => unknown;
  onType: (type: GarmentType) => unknown;
}

function TypeMark({ type, colour }: Pick<Props, 'colour'> & { type: GarmentType }): ReactElement {
  return (
    <View style={[box.centre, styles.mark]}>
      <GarmentDrawing type={type} colour={colour} width={23} height={23} />
    </View>
  );
}

/** The categories, and the garment types of the chosen one. */
export const TypeFields = memo(function TypeFields({ category, type, colour, onCategory, onType }: Props) {
  const text = useText(pieceEditorText);
  const categories = useText(categoryText);
  const garments = useText(garmentText);
  return (
    <>
      <Labelled label={text.category}>
        <Chips
          label={text.category}
          choices={CATEGORIES.map(value => ({ value, title: categories[value] }))}
          value={category}
          onChange={chosen => chosen && chosen !== category && onCategory(chosen)}
        />
      </Labelled>
      {category && (
        <Labelled label={text.type}>
          <Chips
            label={text.type}
            choices={typesOf(category).map(value => ({
              value,
              title: garments.type(value),
              start: <TypeMark type={value} colour={colour} />,
            }))}
            value={type}
            onChange={chosen => chosen && onType(chosen)}
          />
        </Labelled>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  mark: { width: 32, height: 32, borderRadius: 16, marginVertical: -6, marginLeft: -11, backgroundColor: LIGHT.page },
});
