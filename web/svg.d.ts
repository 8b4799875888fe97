// The library's web typings refuse ordinary styles and leave out SvgProps, so the web check uses the phone's.
declare module 'react-native-svg' {
  export { default, default as Svg, type SvgProps } from 'react-native-svg/lib/typescript/elements/Svg';
  export { default as Circle } from 'react-native-svg/lib/typescript/elements/Circle';
  export { default as ClipPath } from 'react-native-svg/lib/typescript/elements/ClipPath';
  export { default as Defs } from 'react-native-svg/lib/typescript/elements/Defs';
  export { default as Ellipse } from 'react-native-svg/lib/typescript/elements/Ellipse';
  export { default as G } from 'react-native-svg/lib/typescript/elements/G';
  export { default as Line } from 'react-native-svg/lib/typescript/elements/Line';
  export { default as LinearGradient } from 'react-native-svg/lib/typescript/elements/LinearGradient';
  export { default as Mask } from 'react-native-svg/lib/typescript/elements/Mask';
  export { default as Path } from 'react-native-svg/lib/typescript/elements/Path';
  export { default as Pattern } from 'react-native-svg/lib/typescript/elements/Pattern';
  export { default as Polygon } from 'react-native-svg/lib/typescript/elements/Polygon';
  export { default as RadialGradient } from 'react-native-svg/lib/typescript/elements/RadialGradient';
  export { default as Rect } from 'react-native-svg/lib/typescript/elements/Rect';
  export { default as Stop } from 'react-native-svg/lib/typescript/elements/Stop';
  export { default as Use } from 'react-native-svg/lib/typescript/elements/Use';
}
