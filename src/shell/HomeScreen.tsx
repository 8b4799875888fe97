import { useFocusEffect } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlansScreen } from '../features/plans/PlansScreen';
import type { ScreenProps, Tab } from '../features/routes';
import { HAS_ADDRESS_BAR, onSystemBack } from '../platform/systemBack';
import { box } from '../ui/layout';
import { CrashBoundary } from './CrashBoundary';
import { Paced } from './Paced';
import { TABS } from './screens';
import { TabBar } from './TabBar';

const TabContent = memo(function TabContent({ tab }: { tab: Tab }) {
  const Content = tab === 'plans' ? PlansScreen : TABS[tab];
  return (
    <CrashBoundary>
      <Content />
    </CrashBoundary>
  );
});

/** The three tabs. A visited one stays mounted, with its filter and scroll position; in a browser, until Plans returns. */
export function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactElement {
  const current = route.params?.tab ?? 'plans';
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);

  useFocusEffect(
    useCallback(
      () => (current === 'plans' ? undefined : onSystemBack(() => navigation.setParams({ tab: 'plans' }))),
      [current, navigation],
    ),
  );

  function open(tab: Tab) {
    if (tab === current) return;
    // In a browser the other tabs lie on top of Plans, so that Back leads there, as on Android, and not out of the app.
    if (HAS_ADDRESS_BAR && current === 'plans') navigation.push('Home', { tab });
    else if (tab === 'plans' && navigation.canGoBack()) navigation.goBack();
    else navigation.setParams({ tab });
  }

  return (
    <View style={box.fill}>
      {visited.map(tab => (
        <View key={tab} aria-hidden={tab !== current} style={tab === current ? box.fill : styles.hidden}>
          <Paced isCovered={tab !== current}>
            <TabContent tab={tab} />
          </Paced>
        </View>
      ))}
      <TabBar current={current} onChange={open} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
