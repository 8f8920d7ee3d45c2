import {articlesApi} from '../../../lib/api/articlesApi';
import {toApiError} from '../../../lib/api/errors';
import type {ArticleResponse} from '../../../lib/api/generated';
import {uploadPhoto} from '../../../lib/services/photos';
import {UNCACHED, UNTRACKED} from '../../../lib/services/requests';
import type {AppThunk} from '../../../lib/store/types';
import type {ArticleEdit} from '../articleEdits';

export type Conflict =
  {type: 'changed'; latestArticle: ArticleResponse} | {type: 'deleted'};

const {createArticle, getArticle, updateArticle} = articlesApi.endpoints;

const sendArticle =
  ({articleId, baseRevision, values}: ArticleEdit): AppThunk<ArticleResponse> =>
  dispatch => {
    if (baseRevision === null) {
      const articleCreateRequest = {...values, clientId: articleId};
      return dispatch(
        createArticle.initiate({articleCreateRequest}, UNTRACKED),
      ).unwrap();
    }
    const articleUpdateRequest = {...values, expectedRevision: baseRevision};
    return dispatch(
      updateArticle.initiate({articleId, articleUpdateRequest}, UNTRACKED),
    ).unwrap();
  };

/** Saves `edit` with its photos. Resolves to null, or to the conflict that prevented the save. */
export const sendEdit =
  (edit: ArticleEdit): AppThunk<Conflict | null> =>
  async dispatch => {
    for (const photoId of edit.photoIds) {
      await dispatch(uploadPhoto(photoId));
    }

    try {
      await dispatch(sendArticle(edit));
      return null;
    } catch (error) {
      switch (toApiError(error).code) {
        case 'article_not_found':
          return {type: 'deleted'};
        case 'article_conflict': {
          const request = getArticle.initiate(
            {articleId: edit.articleId},
            UNCACHED,
          );
          return {
            type: 'changed',
            latestArticle: await dispatch(request).unwrap(),
          };
        }
        default:
          throw error;
      }
    }
  };
