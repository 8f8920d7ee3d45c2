import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useSheet} from '../../lib/hooks/useSheet';
import type {TabScreenProps} from '../../navigation/types';
import {sizes, spacing} from '../../styles/tokens';
import {FeedContent} from './FeedContent';
import {ActiveFilters} from './search/ActiveFilters';
import {FilterSheet} from './search/FilterSheet';
import {SearchBar} from './search/SearchBar';
import {SearchStartPanel} from './search/SearchStartPanel';
import {SuggestionChips} from './search/SuggestionChips';
import {useFeedSearch} from './search/useFeedSearch';
import {useFeed} from './useFeed';

export const FeedScreen = (screenProps: TabScreenProps<'Feed'>) => {
  const {t} = useTranslation();
  const search = useFeedSearch(screenProps);
  const feed = useFeed(search.params);
  const filterSheet = useSheet();
  const {isActive, isStartPanelVisible, params} = search;
  const count = feed.pages?.[0]?.count ?? null;
  const hasTitle = !isActive && !search.isEditing;

  return (
    <Screen>
      {hasTitle && <TabHeader title={t('common.tabs.Feed')} />}
      <View style={[styles.controls, !hasTitle && styles.topControls]}>
        <SearchBar
          search={search}
          onRepeat={feed.refresh}
          onFiltersPress={filterSheet.open}
        />
        {params.q && !isStartPanelVisible ? (
          <SuggestionChips queryText={params.q} search={search} />
        ) : null}
        {isActive && (
          <ActiveFilters
            search={search}
            count={isStartPanelVisible ? null : count}
          />
        )}
      </View>
      <View style={styles.content}>
        {/* The list stays mounted under the panel, so it keeps its scroll position. */}
        <View
          accessibilityElementsHidden={isStartPanelVisible}
          importantForAccessibility={
            isStartPanelVisible ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}>
          <FeedContent feed={feed} search={search} />
        </View>
        {isStartPanelVisible && <SearchStartPanel search={search} />}
      </View>
      <FilterSheet controller={filterSheet} search={search} count={count} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.tiny,
  },
  topControls: {paddingTop: spacing.small},
  content: {flex: 1},
});
