import {randomUUID} from 'node:crypto';

import {buildParagraph} from '../../dev/testing/exampleArticles';

/** Creates a complete article as `editor`. It is a draft unless `fields` has `published`. */
export const createArticle = async (editor, fields = {}) => {
  const cover = await editor.uploadPhoto('article-2.jpg');
  return editor.sendRequest('POST', '/articles', {
    data: {
      clientId: randomUUID(),
      title: 'A winter of mittens',
      kind: 'interview',
      coverPhotoId: cover.id,
      bodyJson: [buildParagraph('Cast on loosely.')],
      ...fields,
    },
  });
};

/** Locates the page in the article's web view. */
export const getArticleBody = page =>
  page.locator('iframe').filter({visible: true}).contentFrame();
