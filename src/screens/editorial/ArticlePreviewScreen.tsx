import {useTranslation} from 'react-i18next';

import {useToast} from '../../lib/hooks/useToast';
import type {RootScreenProps} from '../../navigation/types';
import {ArticleReader} from '../articles/detail/ArticleReader';

export const ArticlePreviewScreen = ({
  route,
}: RootScreenProps<'ArticlePreview'>) => {
  const {t} = useTranslation();
  const showToast = useToast();

  // Opening the Feed would close the editor under this screen.
  const explainPatternCard = () =>
    showToast(t('editorial.preview.patternCard'));

  return (
    <ArticleReader
      article={route.params.article}
      details={route.params.details ?? t('editorial.preview.details')}
      onPatternPress={explainPatternCard}
    />
  );
};
