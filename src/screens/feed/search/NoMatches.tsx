import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import SearchIllustration from '../../../../assets/illustrations/empty_search.svg';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {sizes, spacing} from '../../../styles/tokens';
import type {FeedSearch} from './useFeedSearch';

interface NoMatchesProps {
  correction: string | null;
  search: FeedSearch;
}

export const NoMatches = ({correction, search}: NoMatchesProps) => {
  const {t} = useTranslation();
  const hint = t(
    search.filterCount > 0
      ? 'feed.search.noMatch.filterHint'
      : 'feed.search.noMatch.textHint',
  );

  return (
    <EmptyState
      illustration={SearchIllustration}
      title={t('feed.search.noMatch.title')}
      message={correction ? undefined : hint}>
      {correction ? (
        <AppPressable
          onPress={() => search.submit({...search.params, q: correction})}
          style={styles.correction}>
          <AppText color="textMuted" align="center">
            {t('feed.search.noMatch.correctionPrefix')}{' '}
            <AppText variant="bodyStrong" color="primary">
              {correction}
            </AppText>
            {t('feed.search.noMatch.correctionSuffix')}
          </AppText>
        </AppPressable>
      ) : null}
      <Button
        label={t('feed.search.noMatch.clear')}
        variant="secondary"
        onPress={() => search.submit({})}
        style={styles.clearButton}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  // The negative margin puts its text where the hint would be.
  correction: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xlarge,
  },
  clearButton: {alignSelf: 'center'},
});
