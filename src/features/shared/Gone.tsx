import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** For an address whose plan, slot or piece does not exist. */
export function Gone(): ReactElement {
  const common = useText(commonText);
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState level={1} title={common.gone} hint={common.goneHint}>
        <Button
          title={common.toPlans}
          onPress={() => navigation.dispatch(StackActions.popTo('Home', { screen: 'plans' }))}
        />
      </EmptyState>
    </Screen>
  );
}
