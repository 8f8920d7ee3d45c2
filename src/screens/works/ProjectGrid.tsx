import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import SearchIllustration from '../../../assets/illustrations/empty_search.svg';
import {AppRefreshControl} from '../../components/AppRefreshControl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FREE_SCROLL_POSITION} from '../../components/PagedList';
import {SearchableTabHeader} from '../../components/SearchableTabHeader';
import type {ProjectStatus} from '../../lib/api/generated';
import type {Project} from '../../lib/domain/diary';
import {isProjectMatch} from '../../lib/domain/textSearch';
import {sizes, spacing} from '../../styles/tokens';
import {ProjectTile, TILE_GAP} from './ProjectTile';
import {StatusFilter} from './StatusFilter';
import {SyncBanners} from './SyncBanners';
import {useDiaryRefresh} from './useDiaryRefresh';

interface ProjectGridProps {
  projects: Project[];
}

const renderTile: ListRenderItem<Project> = ({item}) => (
  <ProjectTile project={item} />
);

export const ProjectGrid = ({projects}: ProjectGridProps) => {
  const {t} = useTranslation();
  const refresh = useDiaryRefresh();
  const listRef = useRef<FlashListRef<Project>>(null);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  useScrollToTop(listRef);

  const inProgressCount = projects.filter(
    project => project.status === 'in_progress',
  ).length;
  const matchingProjects = useMemo(
    () =>
      query
        ? projects.filter(project => isProjectMatch(project, query))
        : projects,
    [projects, query],
  );
  const visibleProjects = useMemo(
    () =>
      matchingProjects.filter(
        project => status === null || project.status === status,
      ),
    [matchingProjects, status],
  );

  const clearFilters = () => {
    setQuery('');
    setStatus(null);
  };

  return (
    <>
      <SearchableTabHeader
        title={t('common.tabs.Works')}
        subtitle={
          inProgressCount > 0
            ? t('works.inProgressCount', {count: inProgressCount})
            : t('works.noneInProgress')
        }
        searchLabel={t('works.search')}
        query={query}
        onQueryChange={setQuery}
      />
      <SyncBanners />
      <View style={styles.filter}>
        <StatusFilter
          projects={matchingProjects}
          selectedStatus={status}
          onChange={setStatus}
        />
      </View>
      {visibleProjects.length === 0 ? (
        <EmptyState
          illustration={SearchIllustration}
          title={t('works.noMatch.title')}
          message={t(
            query
              ? 'works.noMatch.searchMessage'
              : 'works.noMatch.statusMessage',
          )}>
          <Button
            label={t('works.noMatch.showAll')}
            variant="secondary"
            onPress={clearFilters}
          />
        </EmptyState>
      ) : (
        <FlashList
          // Each filter starts at the top.
          key={status}
          ref={listRef}
          data={visibleProjects}
          keyExtractor={project => project.id}
          renderItem={renderTile}
          numColumns={2}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FREE_SCROLL_POSITION}
          refreshControl={<AppRefreshControl {...refresh} />}
          contentContainerStyle={styles.grid}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filter: {paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.tiny},
  // The bottom padding lets the last row scroll clear of the floating button.
  grid: {
    paddingHorizontal: sizes.screenMargin - TILE_GAP / 2,
    paddingTop: spacing.tiny,
    paddingBottom: 72,
  },
});
