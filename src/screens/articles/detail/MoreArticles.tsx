import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Divider} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {ArticleRow} from '../ArticleTeasers';
import {NO_FILTERS, useArticleList} from '../useArticleList';

interface MoreArticlesProps {
  articleId: string;
}

const ARTICLE_COUNT = 3;

/** Lists the next older articles and then the newest, so that reading on reaches each in turn. */
export const MoreArticles = ({articleId}: MoreArticlesProps) => {
  const {t} = useTranslation();
  const {articles = []} = useArticleList(NO_FILTERS);

  const nextIndex = articles.findIndex(({id}) => id === articleId) + 1;
  const nextArticles = [
    ...articles.slice(nextIndex),
    ...articles.slice(0, nextIndex),
  ]
    .filter(({id}) => id !== articleId)
    .slice(0, ARTICLE_COUNT);

  if (nextArticles.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('articles.more')} />
      {nextArticles.map((article, index) => (
        <Fragment key={article.id}>
          {index > 0 && <Divider />}
          <ArticleRow article={article} />
        </Fragment>
      ))}
    </View>
  );
};
