import {useEffect} from 'react';
import type {FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useDeleteArticleMutation} from '../../../lib/api/articlesApi';
import {isNotFoundError, toApiError} from '../../../lib/api/errors';
import {useAppDispatch} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {type ArticleEdit, deleteStoredEdit, updateEdit} from '../articleEdits';
import type {ArticleFormValues} from './articleForm';
import {type Conflict, sendEdit} from './sendEdit';
import {type ArticleFormSource, useArticleForm} from './useArticleForm';

// Matches, for example, `bodyJson.2.paragraph.spans.0.url`, whose form field is `bodyJson.2.spans`.
const LINK_PATH = /^(bodyJson\.\d+)\.\w+\.(\w+)\.\d+\.url$/;

const toFormPath = (requestPath: string) =>
  requestPath.replace(LINK_PATH, '$1.$2') as FieldPath<ArticleFormValues>;

export const useArticleEditor = (source: ArticleFormSource) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const closeEditor = useCloseEditor();
  const getErrorMessage = useErrorMessage();
  const conflictSheet = useSheet<Conflict>();
  const [sendDeletion, {isLoading: isDeleting}] = useDeleteArticleMutation();
  const {form, baseEdit, hasChanges, switchToNewArticle} =
    useArticleForm(source);

  // On a small screen, the keyboard and the save error together would cover the whole form.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      form.clearErrors('root'),
    );
    return () => subscription.remove();
  }, [form]);

  const finishEditing = (articleId: string, notice: string) => {
    dispatch(deleteStoredEdit(articleId));
    showToast(notice);
    closeEditor();
  };

  const showSaveError = (error: unknown) => {
    const {code, fields} = toApiError(error);
    const isPhotoMissing = code === 'article_photo_missing';
    form.setError('root', {
      message: isPhotoMissing
        ? t('editorial.photo.missingSummary')
        : getErrorMessage(error),
    });

    for (const requestPath of Object.keys(fields)) {
      if (isPhotoMissing || LINK_PATH.test(requestPath)) {
        form.setError(toFormPath(requestPath), {
          message: t(
            isPhotoMissing
              ? 'editorial.photo.missing'
              : 'editorial.link.refused',
          ),
        });
      }
    }
  };

  const saveEdit = async (edit: ArticleEdit) => {
    Keyboard.dismiss();
    try {
      const conflict = await dispatch(sendEdit(edit));
      if (conflict) {
        conflictSheet.open(conflict);
      } else {
        finishEditing(
          edit.articleId,
          t(
            edit.values.published
              ? 'editorial.notice.published'
              : 'editorial.notice.draftSaved',
          ),
        );
      }
    } catch (error) {
      showSaveError(error);
    }
  };

  /** Validates the form, and saves `edit` with the form's values. */
  const submitForm = (edit: ArticleEdit) =>
    form.handleSubmit(
      values => saveEdit(updateEdit(edit, values)),
      errors =>
        showToast(errors.published?.message ?? t('common.validation.summary')),
    )();

  const deleteArticle = async () => {
    const {articleId} = baseEdit;
    const {error} = await sendDeletion({articleId});
    if (error && !isNotFoundError(error)) {
      showToast(getErrorMessage(error));
    } else {
      finishEditing(articleId, t('editorial.notice.deleted'));
    }
  };

  return {
    form,
    isNew: baseEdit.baseRevision === null,
    hasChanges,
    isSending: form.formState.isSubmitting || isDeleting,
    conflictSheet,
    saveArticle: () => submitForm(baseEdit),
    saveAsNewArticle: () => submitForm(switchToNewArticle()),
    replaceRevision: (baseRevision: number) =>
      submitForm({...baseEdit, baseRevision}),
    deleteArticle,
    discardChanges: () => dispatch(deleteStoredEdit(baseEdit.articleId)),
  };
};
