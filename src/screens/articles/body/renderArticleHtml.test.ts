/* eslint-disable no-script-url */
import {
  buildImage,
  buildParagraph,
  buildSpan,
} from '../../../../dev/testing/exampleArticles';
import {createI18n} from '../../../lib/i18n/createI18n';
import {darkColors, lightColors} from '../../../styles/tokens';
import {renderArticleHtml} from './renderArticleHtml';

const OPTIONS = {
  t: createI18n('en').t,
  language: 'en',
  colors: lightColors,
  textScale: 1,
  aspectRatioByPhotoId: {},
};

const NO_FACTS = {
  type: 'pattern_facts',
  yarnWeight: null,
  needles: '',
  gauge: '',
  sizes: '',
};

const renderBody = (blocks, options = {}) =>
  renderArticleHtml(blocks, {...OPTIONS, ...options}).match(
    /<body>(.*)<\/body>/s,
  )[1];

const buildEveryBlock = text => [
  buildParagraph(text, {
    isBold: true,
    isItalic: true,
    url: `https://example.com/${text}`,
  }),
  {type: 'heading', text},
  buildImage(text, {caption: text, altText: text}),
  {type: 'quote', text, attribution: text},
  {type: 'list', isOrdered: true, items: [text]},
  {type: 'question_answer', question: text, answer: [buildSpan(text)]},
  {...NO_FACTS, needles: text, gauge: text, sizes: text},
];

test('every field of every block is escaped', () => {
  const expectedHtml = renderBody(buildEveryBlock('TEXT')).replaceAll(
    'TEXT',
    '&#39;&quot;&gt;&lt;script&gt;&amp;',
  );

  expect(renderBody(buildEveryBlock('\'"><script>&'))).toBe(expectedHtml);
});

test.each([
  'javascript:alert(1)',
  'javascript://https://example.com',
  'http://example.com',
  'data:text/html,a.b',
])('a link to %s is rendered as plain text', url => {
  expect(renderBody([buildParagraph('Shop', {url})])).toBe('<p>Shop</p>');
});

test('the page allows no scripts and no requests', () => {
  expect(renderArticleHtml([], OPTIONS)).toContain(
    "default-src 'none'; style-src 'unsafe-inline'; font-src data:;",
  );
});

test.each([
  [
    buildParagraph('Shop', {
      isBold: true,
      isItalic: true,
      url: 'https://example.com',
    }),
    '<p><a href="https://example.com"><strong><em>Shop</em></strong></a></p>',
  ],
  [buildParagraph('*k2, p2*'), '<p>*k2, p2*</p>'],
  [{type: 'heading', text: 'Yoke'}, '<h2>Yoke</h2>'],
  [
    {type: 'quote', text: 'Swatch.', attribution: 'Ingrid'},
    '<blockquote><p>“Swatch.”</p><cite>Ingrid</cite></blockquote>',
  ],
  [
    {type: 'list', isOrdered: true, items: ['Soak', '', 'Pin']},
    '<ol><li>Soak</li><li>Pin</li></ol>',
  ],
  [{type: 'list', isOrdered: false, items: ['Wool']}, '<ul><li>Wool</li></ul>'],
  [
    {type: 'question_answer', question: 'Why?', answer: [buildSpan('Sand.')]},
    '<h3>Why?</h3><p>Sand.</p>',
  ],
  [
    {...NO_FACTS, yarnWeight: 'dk'},
    '<section><h2>Pattern facts</h2><dl><div><dt>Yarn weight</dt><dd>DK</dd></div></dl></section>',
  ],
])('renders %j', (block, expectedHtml) => {
  expect(renderBody([block])).toBe(expectedHtml);
});

test('typed quotation marks are not doubled', () => {
  expect(
    renderBody([{type: 'quote', text: '"Swatch."', attribution: ''}]),
  ).toContain('<p>“Swatch.”</p>');
});

test('empty blocks are omitted', () => {
  expect(
    renderBody([
      buildParagraph(' \n\n '),
      {type: 'heading', text: ''},
      NO_FACTS,
    ]),
  ).toBe('');
});

test('an image reserves the proportions of its photo', () => {
  expect(
    renderBody([buildImage('swatch')], {aspectRatioByPhotoId: {swatch: 1.5}}),
  ).toContain('aspect-ratio: 1.5');
});

test('the page has the colors of the theme', () => {
  expect(renderArticleHtml([], {...OPTIONS, colors: darkColors})).toContain(
    `background: ${darkColors.background}`,
  );
});
