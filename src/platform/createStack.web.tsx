// The native stack's own web view throws a covered screen's layout away, and builds a header for each screen that has none.
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createNativeStackNavigator, NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';

const SHOWN: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
const COVERED: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' };

function Stack(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <div key={key} aria-hidden={index !== state.index} style={index === state.index ? SHOWN : COVERED}>
        {descriptors[key]!.render()}
      </div>
    )),
  );
}

export const createStack = createNavigatorFactory(Stack) as typeof createNativeStackNavigator;
