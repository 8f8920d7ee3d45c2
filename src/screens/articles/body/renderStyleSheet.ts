import {type Colors, fonts, radii, sizes} from '../../../styles/tokens';

const BODY_FONT_SIZE = 17;

// Korean falls back to the system font.
const listFamilies = (family: string): string =>
  `'${family}', system-ui, sans-serif`;

export const renderStyleSheet = (colors: Colors, textScale: number): string => `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  overflow: hidden;
  font-size: ${BODY_FONT_SIZE * textScale}px;
  background: ${colors.background};
  -webkit-text-size-adjust: none;
}
body {
  display: flow-root;
  padding: 0 ${sizes.screenMargin}px;
  font: 400 1rem/1.59 ${listFamilies(fonts.sans)};
  color: ${colors.text};
  overflow-wrap: anywhere;
  word-break: keep-all;
}
body > * { margin-top: 1rem; }
body > :first-child { margin-top: 0; }
body > :last-child { margin-bottom: 0; }

p { white-space: pre-line; }
.gap { display: block; height: 0.7rem; }
em { font-family: ${listFamilies(fonts.sansItalic)}; }
strong { font-family: ${listFamilies(fonts.sansStrong)}; font-weight: 600; }
strong em { font-family: inherit; }
a { color: ${colors.primary}; text-underline-offset: 0.18em; }

h2, h3 { font: 600 1.3rem/1.28 ${listFamilies(fonts.serif)}; margin-top: 1.9rem; }
h3 { font-size: 1.06rem; line-height: 1.36; margin-top: 1.5rem; color: ${colors.primary}; }
h2 + *, h3 + p { margin-top: 0.5rem; }

figure { margin: 1.5rem 0; }
figure button {
  display: block;
  width: 100%;
  min-height: ${sizes.touchTarget}px;
  border: 0;
  background: none;
}
figcaption, cite, dt { font: 400 0.8rem/1.45 ${listFamilies(fonts.sans)}; color: ${colors.textMuted}; }
figcaption, cite { display: block; margin-top: 0.5rem; }

blockquote { margin: 1.9rem 0.5rem; text-align: center; }
blockquote p { font: 400 1.3rem/1.36 ${listFamilies(fonts.serifItalic)}; text-wrap: balance; }

ul, ol { padding-left: 1.6rem; }
li { padding-left: 0.2rem; }
li + li { margin-top: 0.5rem; }
li::marker { font-family: ${listFamilies(fonts.serif)}; color: ${colors.accent}; }

section {
  margin: 1.5rem 0;
  padding: 16px 16px 4px;
  border: 1px solid ${colors.border};
  border-radius: ${radii.card}px;
  background: ${colors.surface};
}
section h2 { margin: 0; font-size: 1rem; }
dl div { display: flex; flex-wrap: wrap; align-items: baseline; padding: 0.6rem 0; }
dl div + div { border-top: 1px solid ${colors.border}; }
dt { width: 5.2rem; }
dd { flex: 1 1 9rem; font-size: 0.9rem; line-height: 1.45; }
`;
