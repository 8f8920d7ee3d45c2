import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, type AppTextProps} from '../../components/AppText';
import type {ArticleSummary} from '../../lib/api/generated';
import {spacing} from '../../styles/tokens';

interface ArticleHeadlineProps extends AppTextProps {
  article: Pick<ArticleSummary, 'kind' | 'title'>;
  details: string;
}

/** An article's kind, title and details. The text props apply to the title. */
export const ArticleHeadline = ({
  article,
  details,
  ...titleProps
}: ArticleHeadlineProps) => {
  const {t} = useTranslation();

  return (
    <View style={styles.headline}>
      <AppText variant="badge" color="accent" style={styles.kind}>
        {t(`articles.kind.${article.kind}`)}
      </AppText>
      <AppText {...titleProps}>
        {article.title.trim() || t('articles.untitled')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {details}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: {flexGrow: 1, flexShrink: 1, gap: spacing.tiny},
  kind: {letterSpacing: 0.8, textTransform: 'uppercase'},
});
