/* One family for each weight, named as on the phones. The extended letters load only for text that has them. */
@font-face {
  font-family: InstrumentSerif-Regular;
  font-display: swap;
  src: url('@fontsource/instrument-serif/files/instrument-serif-latin-400-normal.woff2');
}
@font-face {
  font-family: InstrumentSerif-Regular;
  font-display: swap;
  src: url('@fontsource/instrument-serif/files/instrument-serif-latin-ext-400-normal.woff2');
  unicode-range: U+0100-0151, U+0154-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: InstrumentSerif-Italic;
  font-display: swap;
  src: url('@fontsource/instrument-serif/files/instrument-serif-latin-400-italic.woff2');
}
@font-face {
  font-family: InstrumentSerif-Italic;
  font-display: swap;
  src: url('@fontsource/instrument-serif/files/instrument-serif-latin-ext-400-italic.woff2');
  unicode-range: U+0100-0151, U+0154-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: InstrumentSans-Regular;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-400-normal.woff2');
}
@font-face {
  font-family: InstrumentSans-Regular;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-ext-400-normal.woff2');
  unicode-range: U+0100-0151, U+0154-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: InstrumentSans-Medium;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-500-normal.woff2');
}
@font-face {
  font-family: InstrumentSans-Medium;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-ext-500-normal.woff2');
  unicode-range: U+0100-0151, U+0154-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: InstrumentSans-SemiBold;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-600-normal.woff2');
}
@font-face {
  font-family: InstrumentSans-SemiBold;
  font-display: swap;
  src: url('@fontsource/instrument-sans/files/instrument-sans-latin-ext-600-normal.woff2');
  unicode-range: U+0100-0151, U+0154-02BA, U+1E00-1EFF;
}
