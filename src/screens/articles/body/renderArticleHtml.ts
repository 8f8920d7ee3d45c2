import type {TFunction} from 'i18next';
import escapeHtml from 'lodash/escape';

import type {
  ImageBlock,
  PatternFactsBlock,
  TextSpan,
} from '../../../lib/api/generated';
import {type ArticleBlock, hasBlockContent} from '../../../lib/domain/articles';
import {isHttpsUrl} from '../../../lib/domain/httpsUrls';
import type {Colors} from '../../../styles/tokens';
import {renderStyleSheet} from './renderStyleSheet';

export interface RenderOptions {
  t: TFunction;
  language: string;
  colors: Colors;
  textScale: number;
  aspectRatioByPhotoId: Record<string, number>;
}

// Even if markup got past the escaping, the page could run no script and send no request.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";
const DEFAULT_ASPECT_RATIO = 4 / 3;
// A taller photo is cropped in the page, and complete in the photo viewer.
const MIN_ASPECT_RATIO = 3 / 4;

/** Omits the element if `innerHtml` is empty. */
const renderElement = (tag: string, innerHtml: string): string =>
  innerHtml && `<${tag}>${innerHtml}</${tag}>`;

const renderText = (tag: string, text: string): string =>
  renderElement(tag, escapeHtml(text.trim()));

const renderSpan = ({text, isBold, isItalic, url}: TextSpan): string => {
  let html = escapeHtml(text).replace(/\n\s*\n/g, '<span class="gap"></span>');
  if (isItalic) {
    html = renderElement('em', html);
  }
  if (isBold) {
    html = renderElement('strong', html);
  }
  return url && isHttpsUrl(url)
    ? `<a href="${escapeHtml(url)}">${html}</a>`
    : html;
};

const renderParagraph = (spans: TextSpan[]): string =>
  renderElement('p', spans.map(renderSpan).join('').trim());

/** The button only reserves the photo's space; `ArticleBody` draws the photo over it. */
const renderImage = (
  {photoId, caption, altText}: ImageBlock,
  {t, aspectRatioByPhotoId}: RenderOptions,
): string => {
  const label = altText || caption || t('articles.photo');
  const aspectRatio = Math.max(
    aspectRatioByPhotoId[photoId] ?? DEFAULT_ASPECT_RATIO,
    MIN_ASPECT_RATIO,
  );
  const button = `<button value="${escapeHtml(photoId)}" aria-label="${escapeHtml(label)}" style="aspect-ratio: ${aspectRatio}"></button>`;
  return renderElement('figure', button + renderText('figcaption', caption));
};

/** Replaces the quotation marks that an editor typed around `text`, instead of doubling them. */
const addQuotationMarks = (text: string): string =>
  text && `“${text.replace(/^["“]([^"“”]*)["”]$/, '$1')}”`;

const renderPatternFacts = (block: PatternFactsBlock, t: TFunction): string => {
  const valueByFact = {
    ...block,
    yarnWeight: block.yarnWeight
      ? t(`knitting.weight.${block.yarnWeight}`)
      : '',
  };
  const rows = (['yarnWeight', 'needles', 'gauge', 'sizes'] as const)
    .filter(fact => valueByFact[fact].trim() !== '')
    .map(fact =>
      renderElement(
        'div',
        renderText('dt', t(`articles.facts.${fact}`)) +
          renderText('dd', valueByFact[fact]),
      ),
    );
  return renderElement(
    'section',
    renderText('h2', t('articles.facts.title')) +
      renderElement('dl', rows.join('')),
  );
};

const renderBlock = (block: ArticleBlock, options: RenderOptions): string => {
  switch (block.type) {
    case 'paragraph':
      return renderParagraph(block.spans);
    case 'heading':
      return renderText('h2', block.text);
    case 'image':
      return renderImage(block, options);
    case 'quote':
      return renderElement(
        'blockquote',
        renderText('p', addQuotationMarks(block.text.trim())) +
          renderText('cite', block.attribution),
      );
    case 'list':
      return renderElement(
        block.isOrdered ? 'ol' : 'ul',
        block.items.map(item => renderText('li', item)).join(''),
      );
    case 'question_answer':
      return renderText('h3', block.question) + renderParagraph(block.answer);
    case 'pattern_facts':
      return renderPatternFacts(block, options.t);
  }
};

/** Returns the page of an article body, for the reader and for the editor's preview. */
export const renderArticleHtml = (
  blocks: ArticleBlock[],
  options: RenderOptions,
): string => {
  const content = blocks
    .filter(hasBlockContent)
    .map(block => renderBlock(block, options))
    .join('');

  return `<!DOCTYPE html>
<html lang="${escapeHtml(options.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${renderStyleSheet(options.colors, options.textScale)}</style>
</head>
<body>${content}</body>
</html>`;
};
