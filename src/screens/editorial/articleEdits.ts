// Writing that the server does not have yet. It is stored on the device after every change.
import {createSelector} from '@reduxjs/toolkit';
import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import {v4 as createUuid} from 'uuid';

import type {ArticleResponse} from '../../lib/api/generated';
import {listArticlePhotoIds} from '../../lib/domain/articles';
import type {RootState} from '../../lib/store/rootReducer';
import {
  DRAFT_PREFIX,
  selectStoredValue,
  storedValueChanged,
} from '../../lib/store/storedValuesSlice';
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

const getEditName = (articleId: string): string => EDIT_PREFIX + articleId;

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

/**
 * Returns `edit` with a new article id. Under a deleted article's id, revisions would start again
 * at 1, and an older edit with an equal `baseRevision` would overwrite the article without a conflict.
 */
export const toNewArticleEdit = (edit: ArticleEdit): ArticleEdit => ({
  ...edit,
  articleId: createUuid(),
  baseRevision: null,
});

export const storeEdit = (edit: ArticleEdit) =>
  storedValueChanged({name: getEditName(edit.articleId), value: edit});

export const deleteStoredEdit = (articleId: string) =>
  storedValueChanged({name: getEditName(articleId), value: null});

export const selectStoredEdit = (state: RootState, articleId: string) =>
  selectStoredValue(state, getEditName(articleId)) as ArticleEdit | undefined;

export const selectStoredEdits = createSelector(
  (state: RootState) => state.storedValues,
  storedValues =>
    Object.keys(storedValues)
      .filter(name => name.startsWith(EDIT_PREFIX))
      .map(name => storedValues[name] as ArticleEdit),
);
