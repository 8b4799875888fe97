import { StackActions, useNavigation } from '@react-navigation/native';
import type { Plan } from '../../domain/model';
import { deletePlan } from '../../domain/plans/slots';
import { useText } from '../../i18n/locale';
import { planEditorText } from '../../i18n/texts/planEditor';
import { confirm } from '../../ui/confirm';
import { saveChange } from '../shared/saveChange';

/** Asks, deletes with an offer to undo, and returns to Plans. */
export function useDeletePlan(): (plan: Plan, onDelete?: () => void) => Promise<void> {
  const text = useText(planEditorText);
  const navigation = useNavigation();
  return async (plan, onDelete) => {
    if (
      !(await confirm({
        title: text.deleteTitle(plan.title),
        message: text.deleteMessage,
        action: text.deletePlan,
        destructive: true,
      }))
    )
      return;
    onDelete?.();
    navigation.dispatch(StackActions.popTo('Home', { screen: 'plans' }));
    await saveChange(deletePlan(plan.id), { undo: text.planDeleted });
  };
}
