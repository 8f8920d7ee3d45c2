// Writing that the server does not have yet. It is stored on the device after every change.
import {createSelector} from '@reduxjs/toolkit';
import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import {v4 as createUuid} from 'uuid';

import type {ArticleResponse} from '../../lib/api/generated';
import {listArticlePhotoIds} from '../../lib/domain/articles';
import type {RootState} from '../../lib/store/rootReducer';
import {DRAFT_PREFIX} from '../../lib/store/storedValuesSlice';
import {
  type ArticleFormValues,
  EMPTY_FORM_VALUES,
  toFormValues,
} from './articleEditor/articleForm';

export interface ArticleEdit {
  articleId: string;
  /** The revision that the edit started from, or null for a new article. */
  baseRevision: number | null;
  values: ArticleFormValues;
  /** The photos of `values` that were picked during the edit. Their files survive a restart. */
  photoIds: string[];
}

const EDIT_PREFIX = `${DRAFT_PREFIX}article/`;

export const getEditName = (articleId: string): string =>
  EDIT_PREFIX + articleId;

/** Starts an edit of `article`, or of a new article. */
export const createEdit = (article?: ArticleResponse): ArticleEdit => ({
  articleId: article?.id ?? createUuid(),
  baseRevision: article?.revision ?? null,
  values: article ? toFormValues(article) : EMPTY_FORM_VALUES,
  photoIds: [],
});

/** Returns `edit` with `values`, which are copied because the form mutates them. */
export const updateEdit = (
  edit: ArticleEdit,
  values: ArticleFormValues,
): ArticleEdit => {
  const savedPhotoIds = difference(
    listArticlePhotoIds(edit.values),
    edit.photoIds,
  );
  return {
    ...edit,
    values: cloneDeep(values),
    photoIds: difference(listArticlePhotoIds(values), savedPhotoIds),
  };
};

export const selectStoredEdits = createSelector(
  (state: RootState) => state.storedValues,
  storedValues =>
    Object.keys(storedValues)
      .filter(name => name.startsWith(EDIT_PREFIX))
      .map(name => storedValues[name] as ArticleEdit),
);
