import {v4 as createUuid} from 'uuid';

import type {
  ArticleResponse,
  ImageBlock,
  ParagraphBlock,
  TextSpan,
} from '../../src/lib/api/generated';
import {PLAIN_FORMAT, type TextFormat} from '../../src/lib/domain/richText';

const PUBLICATION_TIME = '2024-03-02T12:00:00Z';

export const buildSpan = (
  text: string,
  format: Partial<TextFormat> = {},
): TextSpan => ({
  text,
  ...PLAIN_FORMAT,
  ...format,
});

export const buildParagraph = (
  text: string,
  format: Partial<TextFormat> = {},
): ParagraphBlock => ({
  type: 'paragraph',
  spans: [buildSpan(text, format)],
});

export const buildImage = (
  photoId: string,
  fields: Partial<ImageBlock> = {},
): ImageBlock => ({
  type: 'image',
  photoId,
  caption: '',
  altText: '',
  ...fields,
});

export const buildArticle = (
  fields: Partial<ArticleResponse> = {},
): ArticleResponse => ({
  id: createUuid(),
  author: null,
  title: 'A winter of mittens',
  kind: 'interview',
  coverPhotoId: 'cover-photo',
  bodyJson: [buildParagraph('Cast on loosely.')],
  photos: [],
  relatedPattern: null,
  readingMinutes: 1,
  published: true,
  publishedAt: PUBLICATION_TIME,
  revision: 1,
  updatedAt: PUBLICATION_TIME,
  ...fields,
});
