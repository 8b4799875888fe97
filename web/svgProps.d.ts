import type { SvgProps as Props } from 'react-native-svg/lib/typescript/elements/Svg';

// The library's web typings leave out this type, and the icons' props are built on it.
declare module 'react-native-svg' {
  export type SvgProps = Props;
}
