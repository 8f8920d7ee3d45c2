import {zodResolver} from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../../lib/hooks/store';
import {
  selectStoredValue,
  storedValueChanged,
} from '../../../lib/store/storedValuesSlice';
import {type ArticleEdit, getEditName, updateEdit} from '../articleEdits';
import {type ArticleFormValues, createArticleSchema} from './articleForm';

/** Holds the form of `initialEdit`, and stores it on the device while it has unsaved changes. */
export const useArticleForm = (
  initialEdit: ArticleEdit,
  isRestored: boolean,
) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = getEditName(initialEdit.articleId);
  const hasChanges = useAppSelector(
    state => selectStoredValue(state, name) !== undefined,
  );
  const form = useForm<ArticleFormValues>({
    defaultValues: initialEdit.values,
    resolver: zodResolver(createArticleSchema(t)),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => {
          const isSaved = !isRestored && isEqual(values, initialEdit.values);
          dispatch(
            storedValueChanged({
              name,
              value: isSaved ? null : updateEdit(initialEdit, values),
            }),
          );
          // What publishing lacks depends on other fields, so every change validates it again.
          void form.trigger('published');
        },
      }),
    [dispatch, form, initialEdit, isRestored, name],
  );

  const deleteStoredEdit = () =>
    dispatch(storedValueChanged({name, value: null}));

  return {form, hasChanges, deleteStoredEdit};
};
