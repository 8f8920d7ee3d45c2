import type {TFunction} from 'i18next';
import compact from 'lodash/compact';
import type {Control, UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import type {ArticleResponse, TextSpan} from '../../../lib/api/generated';
import {limits} from '../../../lib/api/generatedLimits';
import {
  ARTICLE_KINDS,
  type ArticleContent,
  hasBlockContent,
} from '../../../lib/domain/articles';
import {YARN_WEIGHTS} from '../../../lib/domain/diary';
import {createTextSchema} from '../../../lib/domain/fieldSchemas';
import {joinSpans} from '../../../lib/domain/richText';
import {countCharacters} from '../../../lib/domain/textInput';

export interface ArticleFormValues extends ArticleContent {
  relatedPattern: string;
  published: boolean;
}

export type ArticleForm = UseFormReturn<ArticleFormValues>;
export type ArticleFormControl = Control<ArticleFormValues>;

/** Locates one block in the form. */
export interface BlockFormProps {
  control: ArticleFormControl;
  path: `bodyJson.${number}`;
}

export const ARTICLE_LIMITS = limits.ArticleCreateRequest;
export const MAX_LIST_ITEM_COUNT = limits.ListBlock.items.maxItems;
// The server gives a list item and a question the same type.
const LIST_ITEM_LIMITS = limits.QuestionAnswerBlock.question;

export const EMPTY_FORM_VALUES: ArticleFormValues = {
  title: '',
  kind: 'interview',
  coverPhotoId: null,
  bodyJson: [{type: 'paragraph', spans: []}],
  relatedPattern: '',
  published: false,
};

export const toFormValues = (article: ArticleResponse): ArticleFormValues => ({
  title: article.title,
  kind: article.kind,
  coverPhotoId: article.coverPhotoId,
  bodyJson: article.bodyJson,
  relatedPattern: article.relatedPattern ?? '',
  published: article.published,
});

const createBlockSchema = (t: TFunction) => {
  const richText = z
    .custom<TextSpan[]>()
    .refine(
      spans =>
        countCharacters(joinSpans(spans)) <= limits.TextSpan.text.maxLength,
      t('common.validation.tooLong', limits.TextSpan.text),
    )
    .refine(
      spans => spans.length <= limits.ParagraphBlock.spans.maxItems,
      t('editorial.format.tooMany'),
    );
  const listItems = z
    .array(z.string())
    .max(
      MAX_LIST_ITEM_COUNT,
      t('editorial.list.tooMany', limits.ListBlock.items),
    )
    .refine(
      items =>
        items.every(
          item => countCharacters(item) <= LIST_ITEM_LIMITS.maxLength,
        ),
      t('editorial.list.itemTooLong', LIST_ITEM_LIMITS),
    );

  return z.discriminatedUnion('type', [
    z.object({type: z.literal('paragraph'), spans: richText}),
    z.object({
      type: z.literal('heading'),
      text: createTextSchema(t, limits.HeadingBlock.text),
    }),
    z.object({
      type: z.literal('image'),
      photoId: z.string(),
      caption: createTextSchema(t, limits.ImageBlock.caption),
      altText: createTextSchema(t, limits.ImageBlock.altText),
    }),
    z.object({
      type: z.literal('quote'),
      text: createTextSchema(t, limits.QuoteBlock.text),
      attribution: createTextSchema(t, limits.QuoteBlock.attribution),
    }),
    z.object({
      type: z.literal('list'),
      isOrdered: z.boolean(),
      items: listItems,
    }),
    z.object({
      type: z.literal('question_answer'),
      question: createTextSchema(t, limits.QuestionAnswerBlock.question),
      answer: richText,
    }),
    z.object({
      type: z.literal('pattern_facts'),
      yarnWeight: z.enum(YARN_WEIGHTS).nullable(),
      needles: createTextSchema(t, limits.PatternFactsBlock.needles),
      gauge: createTextSchema(t, limits.PatternFactsBlock.gauge),
      sizes: createTextSchema(t, limits.PatternFactsBlock.sizes),
    }),
  ]);
};

const listMissingParts = (values: ArticleFormValues) =>
  compact([
    values.title === '' && 'title',
    values.coverPhotoId === null && 'cover',
    !values.bodyJson.some(hasBlockContent) && 'body',
  ] as const);

export const createArticleSchema = (t: TFunction) =>
  z
    .object({
      title: createTextSchema(t, ARTICLE_LIMITS.title),
      kind: z.enum(ARTICLE_KINDS),
      coverPhotoId: z.string().nullable(),
      bodyJson: z.array(createBlockSchema(t)),
      relatedPattern: createTextSchema(t, ARTICLE_LIMITS.relatedPattern),
      published: z.boolean(),
    })
    .superRefine((values, context) => {
      const missingParts = values.published ? listMissingParts(values) : [];
      if (missingParts.length > 0) {
        const parts = missingParts
          .map(part => t(`editorial.missing.${part}`))
          .join(', ');
        context.addIssue({
          code: 'custom',
          path: ['published'],
          message: t('editorial.missing.message', {parts}),
        });
      }
    });
