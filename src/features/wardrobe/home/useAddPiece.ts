import { useNavigation } from '@react-navigation/native';
import { useLimitGate } from '../../shared/useLimitGate';

/** Opens a screen that adds pieces. At the free limit the Paywall comes first. */
export function useAddPiece(): (screen: 'PieceEditor' | 'AddBasics') => Promise<void> {
  const navigation = useNavigation();
  const gate = useLimitGate();
  return async screen => {
    if (await gate.admit('pieces')) navigation.navigate(screen);
  };
}
