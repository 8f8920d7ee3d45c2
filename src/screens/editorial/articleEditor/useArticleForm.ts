import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ArticleResponse} from '../../../lib/api/generated';
import {useAppDispatch, useAppSelector} from '../../../lib/hooks/store';
import {
  type ArticleEdit,
  createEdit,
  deleteStoredEdit,
  selectStoredEdit,
  storeEdit,
  toNewArticleEdit,
  updateEdit,
} from '../articleEdits';
import {type ArticleFormValues, createArticleSchema} from './articleForm';

/** With neither field, the form starts a new article. Only the first render's fields are read. */
export interface ArticleFormSource {
  article?: ArticleResponse;
  restoredEdit?: ArticleEdit;
}

/** Holds the form, and stores it on the device while it has unsaved changes. */
export const useArticleForm = ({article, restoredEdit}: ArticleFormSource) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [baseEdit, setBaseEdit] = useState(
    () => restoredEdit ?? createEdit(article),
  );
  const [isBaseUnsaved, setIsBaseUnsaved] = useState(
    restoredEdit !== undefined,
  );
  const hasChanges = useAppSelector(
    state => selectStoredEdit(state, baseEdit.articleId) !== undefined,
  );
  const form = useForm<ArticleFormValues>({
    defaultValues: baseEdit.values,
    resolver: zodResolver(createArticleSchema(t)),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => {
          dispatch(
            isBaseUnsaved || !isEqual(values, baseEdit.values)
              ? storeEdit(updateEdit(baseEdit, values))
              : deleteStoredEdit(baseEdit.articleId),
          );
          // What publishing lacks depends on other fields, so every change validates it again.
          void form.trigger('published');
        },
      }),
    [baseEdit, dispatch, form, isBaseUnsaved],
  );

  /** Moves the form and its stored edit to a new article, and returns the new `baseEdit`. */
  const switchToNewArticle = (): ArticleEdit => {
    const newEdit = toNewArticleEdit(updateEdit(baseEdit, form.getValues()));
    dispatch(storeEdit(newEdit));
    dispatch(deleteStoredEdit(baseEdit.articleId));
    setBaseEdit(newEdit);
    setIsBaseUnsaved(true);
    return newEdit;
  };

  return {form, baseEdit, hasChanges, switchToNewArticle};
};
