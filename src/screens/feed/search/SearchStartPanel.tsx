import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {SectionHeader} from '../../../components/SectionHeader';
import {createThemedStyles} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import {TrendingSearches} from '../../explore/TrendingSearches';
import type {FeedSearch} from './useFeedSearch';
import {useRecentSearches} from './useRecentSearches';

interface SearchStartPanelProps {
  search: FeedSearch;
}

/** Recent and trending searches. It covers the list while the search field is focused and blank. */
export const SearchStartPanel = ({search}: SearchStartPanelProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {recentSearches, clearRecentSearches} = useRecentSearches();

  return (
    <ScreenScrollView keyboardDismissMode="on-drag" style={styles.panel}>
      {recentSearches.length === 0 ? (
        <AppText color="textMuted">{t('feed.search.hint')}</AppText>
      ) : (
        <View style={styles.section}>
          <SectionHeader
            title={t('feed.search.recent')}
            action={{
              label: t('feed.search.clearRecent'),
              onPress: clearRecentSearches,
            }}
          />
          <ChipGroup>
            {recentSearches.map(queryText => (
              <Chip
                key={queryText}
                icon={faClockRotateLeft}
                label={queryText}
                onPress={() => search.submit({...search.params, q: queryText})}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <TrendingSearches onSelect={search.submit} />
    </ScreenScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {...StyleSheet.absoluteFill, backgroundColor: colors.background},
  section: {gap: spacing.tiny},
}));
