import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import type { Occasion } from '../domain/model';
import { TagShape } from './TagShape';
import { ON_TAG, TAG_COLOURS, Theme, useColours } from './theme';

interface Props {
  occasion: Occasion;
  end: 'top' | 'left';
  width: number;
  /** Long titles and large text make it taller. */
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TagFrame({ occasion, end, width, minHeight, style, children }: Props): ReactElement {
  const colours = useColours();
  const [height, setHeight] = useState(minHeight);
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setHeight(last => Math.round(layout.height) || last);
  return (
    <View style={[{ width, minHeight }, style]} onLayout={measure}>
      <TagShape
        width={width}
        height={height}
        end={end}
        colour={TAG_COLOURS[occasion]}
        ground={colours.page}
        thread={end === 'top' ? colours.thread : undefined}
      />
      <Theme value={ON_TAG}>{children}</Theme>
    </View>
  );
}
