import type { StyleProp, ViewStyle } from 'react-native';

/** A stored photo. It is decoration: whatever holds it carries the label. */
export interface PhotoImageProps {
  fileName: string;
  /** Must give a size. */
  style?: StyleProp<ViewStyle>;
  fit?: 'contain' | 'cover';
  /** Follows the outline of a cut-out. */
  shadow?: { colour: string; offsetY: number; blur: number };
  onLoad?: () => void;
  onMissing?: () => void;
}
