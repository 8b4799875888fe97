import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pictureShape } from '../../../ui/pictureShape';
import { TAG_COLOURS } from '../../../ui/theme';
import type { CardContent } from '../cardContent';
import { type Align, type Area, CARD_UNITS, Pieces, Words } from './canvas';
import { Caption, CaptionedLook, Foot } from './parts';

const SMALL = { top: 250, width: 84, height: 88 };
/** A title up to this long is one line of large letters, which stay legible with clothes in front of their feet. */
const HEADLINE_LENGTH = 16;

interface Page {
  star: { width: number; bottom: number };
  caption: Area;
  align?: Align;
  small: (index: number) => number;
}

/** One or two small looks take the corners and leave the middle to the large one. More make a row beneath it. */
function pageFor(others: number): Page {
  if (others > 2) {
    const small = (index: number) => (CARD_UNITS - others * SMALL.width) / 2 + index * SMALL.width;
    return { star: { width: 184, bottom: SMALL.top }, caption: [14, 150, 76, 32], align: 'left', small };
  }
  return {
    star: { width: others > 0 ? 212 : 300, bottom: 306 },
    caption: [96, 305, 168, 33],
    small: index => (index === 0 ? 8 : 268),
  };
}

export function CoverCard({ content }: { content: CardContent }): ReactElement {
  const [first, ...others] = content.looks;
  const { star, caption, align, small } = pageFor(others.length);
  const mayOverlap =
    content.title.length <= HEADLINE_LENGTH && !first?.pieces.some(piece => pictureShape(piece).isPrint);
  const top = mayOverlap ? 68 : 92;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: TAG_COLOURS[content.occasion] }]}>
      <Words area={[16, 8, 176, 18]} size={8.5} least={6} font="semibold" tone="thread" align="left">
        {content.subtitle}
      </Words>
      <Words area={[198, content.weather ? 6 : 12, 146, 10]} size={8.5} font="semibold" align="right">
        {content.counts.join(', ')}
      </Words>
      <Words area={[198, 17, 146, 10]} size={8} least={5.5} align="right">
        {content.weather?.words ?? ''}
      </Words>
      <Words area={[14, 26, 332, 68]} size={66} least={14} font="serif" drop={0.3}>
        {content.title}
      </Words>
      {first && (
        <Pieces area={[(CARD_UNITS - star.width) / 2, top, star.width, star.bottom - top]} pieces={first.pieces} />
      )}
      {first && <Caption look={first} area={caption} align={align} />}
      {others.map((look, index) => (
        <CaptionedLook
          key={look.key}
          look={look}
          area={[small(index), SMALL.top, SMALL.width, SMALL.height]}
          caption={21}
        />
      ))}
      <Foot content={content} top={340} />
    </View>
  );
}
