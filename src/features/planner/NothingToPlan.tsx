import { useNavigation } from '@react-navigation/native';
import { Camera } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { looksText } from '../../i18n/texts/looks';
import { plannerText } from '../../i18n/texts/planner';
import { Button } from '../../ui/Button';
import { GarmentDrawing } from '../../ui/drawings/GarmentDrawing';
import { EmptyState } from '../../ui/EmptyState';

export function NothingToPlan({ because }: { because: 'allDressed' | 'noClothes' }): ReactElement {
  const text = useText(plannerText);
  const looks = useText(looksText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const picture = <GarmentDrawing type="shirt" colour="blue" width={120} height={120} />;
  return (
    <EmptyState picture={picture} title={text[because]} hint={text[`${because}Hint`]}>
      {because === 'allDressed' ? (
        <Button title={common.done} onPress={() => navigation.goBack()} />
      ) : (
        <>
          <Button icon={Camera} title={looks.addPiece} onPress={() => navigation.navigate('PieceEditor')} />
          <Button kind="link" title={looks.addBasics} onPress={() => navigation.navigate('AddBasics')} />
        </>
      )}
    </EmptyState>
  );
}
