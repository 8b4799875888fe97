import { createContext, useContext } from 'react';
import type { Occasion } from '../domain/model';

export const LIGHT = {
  page: '#FAF9F6',
  cloth: '#EEECE6',
  raised: '#FFFFFF',
  line: '#E2E0D9',
  outline: '#80828C',
  ink: '#171A26',
  muted: '#5A5D69',
  thread: '#2238C4',
  warning: '#8A4B00',
  danger: '#B3261E',
  warningGround: '#F8EBD0',
  /** What garments lie on. Light in both themes, so black clothes stay visible. */
  garmentGround: '#EEECE6',
  scrim: '#171A2666',
};
export type Colours = typeof LIGHT;
export type Tone = 'ink' | 'muted' | 'thread' | 'warning' | 'danger' | 'page';

export const DARK: Colours = {
  page: '#12141C',
  cloth: '#252833',
  raised: '#3A3E4D',
  line: '#2C303C',
  outline: '#7D808D',
  ink: '#F3F1EB',
  muted: '#A9ACB8',
  thread: '#A3B1FF',
  warning: '#F2BE6B',
  danger: '#FF9C92',
  warningGround: '#33291A',
  garmentGround: '#D9D7D1',
  scrim: '#000000A6',
};

/** For whatever lies on a tag or a garment tile, which are light in both themes. */
export const ON_TAG: Colours = { ...LIGHT, muted: '#454857', line: '#171A2640' };

export const TAG_COLOURS: Record<Occasion, string> = {
  vacation: '#F5DD8B',
  getaway: '#C8D8B9',
  business: '#C4D3E6',
  wedding: '#F2CFCB',
  date: '#F6C6A4',
  concert: '#D4CBEE',
  party: '#B7DFD9',
  other: '#E2DACA',
};

export const FONTS = {
  serif: 'InstrumentSerif-Regular',
  italic: 'InstrumentSerif-Italic',
  regular: 'InstrumentSans-Regular',
  medium: 'InstrumentSans-Medium',
  semibold: 'InstrumentSans-SemiBold',
} as const;

export const GUTTER = 20;
export const RADIUS = 16;
/** The least size of anything that can be tapped. */
export const TARGET = 48;

/** `<Theme value={ON_TAG}>` recolours everything inside it. */
export const Theme = createContext<Colours>(LIGHT);
export const useColours = (): Colours => useContext(Theme);
