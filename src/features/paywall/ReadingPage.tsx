import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavBar } from '../../ui/NavBar';
import { Body, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Title } from '../../ui/Title';

interface Props {
  title: string;
  lead: string;
  sections: readonly { title: string; body: string }[];
}

export function ReadingPage({ title, lead, sections }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavBar leave="back" title={title} onLeave={navigation.goBack} />
      {/* It holds no control, so it takes the focus itself for the arrow keys to scroll it. */}
      <Body tabIndex={0}>
        <Title variant="title">{lead}</Title>
        {sections.map(section => (
          <View key={section.title} style={styles.section}>
            <Title level={2}>{section.title}</Title>
            <Text tone="muted" selectable>
              {section.body}
            </Text>
          </View>
        ))}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
