import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TAG_COLOURS } from '../../../ui/theme';
import type { CardContent } from '../cardContent';
import { type Area, CARD_UNITS, Pieces, Words } from './canvas';
import { Caption, CaptionedLook, Foot, Tally } from './parts';

const SMALL = { top: 254, width: 84, height: 84 };

/** One or two small looks take the corners and leave the middle to the large one. More make a row beneath it. */
function smallPlace(count: number, index: number): Area {
  if (count <= 2) return [index === 0 ? 8 : 256, 238, 96, 100];
  return [(CARD_UNITS - count * SMALL.width) / 2 + index * SMALL.width, SMALL.top, SMALL.width, SMALL.height];
}

export function CoverCard({ content }: { content: CardContent }): ReactElement {
  const [star, ...others] = content.looks;
  const starPlace: Area =
    others.length === 0 ? [88, 72, 184, 264] : others.length <= 2 ? [88, 72, 184, 220] : [88, 76, 184, 178];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: TAG_COLOURS[content.occasion] }]}>
      <Words area={[16, 9, 328, 18]} size={10} least={6.5} font="semibold" tone="thread">
        {content.subtitle}
      </Words>
      <Words area={[14, 26, 332, 68]} size={66} least={14} font="serif" drop={0.3}>
        {content.title}
      </Words>
      {star && <Pieces area={starPlace} pieces={star.pieces} />}
      {star && <Caption look={star} area={[16, 130, 74, 34]} align="left" />}
      <Tally content={content} left={276} top={128} width={72} size={18} />
      {others.map((look, index) => (
        <CaptionedLook key={look.key} look={look} area={smallPlace(others.length, index)} caption={21} />
      ))}
      <Foot content={content} top={340} />
    </View>
  );
}
