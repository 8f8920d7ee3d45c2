import compact from 'lodash/compact';

import type {ArticleKind, ArticleResponse} from '../api/generated';
import {joinSpans} from './richText';

export type ArticleBlock = ArticleResponse['bodyJson'][number];
export type ArticleBlockType = ArticleBlock['type'];

/** The part of an article that an editor writes and a reader sees. */
export type ArticleContent = Pick<
  ArticleResponse,
  'title' | 'kind' | 'coverPhotoId' | 'bodyJson' | 'relatedPattern'
>;

export const ARTICLE_KINDS: ArticleKind[] = ['interview', 'pattern_intro'];

const hasText = (...texts: (string | null)[]): boolean =>
  texts.join('').trim() !== '';

export const hasBlockContent = (block: ArticleBlock): boolean => {
  switch (block.type) {
    case 'paragraph':
      return hasText(joinSpans(block.spans));
    case 'heading':
      return hasText(block.text);
    case 'image':
      return true;
    case 'quote':
      return hasText(block.text, block.attribution);
    case 'list':
      return hasText(...block.items);
    case 'question_answer':
      return hasText(block.question, joinSpans(block.answer));
    case 'pattern_facts':
      return hasText(block.yarnWeight, block.needles, block.gauge, block.sizes);
  }
};

const listImagePhotoIds = (blocks: ArticleBlock[]): string[] =>
  blocks.flatMap(block => (block.type === 'image' ? block.photoId : []));

/** Returns the cover, then the body's photos in reading order. */
export const listArticlePhotoIds = ({
  coverPhotoId,
  bodyJson,
}: Pick<ArticleContent, 'coverPhotoId' | 'bodyJson'>): string[] => [
  ...new Set(compact([coverPhotoId, ...listImagePhotoIds(bodyJson)])),
];
