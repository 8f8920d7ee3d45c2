import {useNavigation, useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import uniqBy from 'lodash/uniqBy';
import {useCallback, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {PagedList} from '../../components/PagedList';
import type {FeedPage, ProjectCard} from '../../lib/api/generated';
import {useSheet} from '../../lib/hooks/useSheet';
import {FeedCard, type FeedItem} from './card/FeedCard';
import {CommunityMenu, type MenuSubject} from './moderation/CommunityMenu';
import type {FeedSearch} from './search/useFeedSearch';
import type {Feed} from './useFeed';

interface FeedListProps {
  pages: FeedPage[];
  feed: Feed;
  search: FeedSearch;
}

// Deleting a step moves its project down the feed, so a later page can repeat it.
const listItems = (pages: FeedPage[]): FeedItem[] =>
  uniqBy(
    pages.flatMap(page =>
      page.items.map(project => ({project, matches: page.matches[project.id]})),
    ),
    item => item.project.id,
  );

export const FeedList = ({pages, feed, search}: FeedListProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useSheet<MenuSubject>();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const items = useMemo(() => listItems(pages), [pages]);
  const {params, submit} = search;
  useScrollToTop(listRef);

  const openProject = useCallback(
    (project: ProjectCard) => {
      // Opening a result confirms the search, as the keyboard's search key does.
      submit(params);
      navigation.navigate('ProjectDetail', {projectId: project.id});
    },
    [navigation, params, submit],
  );

  return (
    <>
      <PagedList
        ref={listRef}
        testID="feed-list"
        data={items}
        keyExtractor={item => item.project.id}
        getItemType={item =>
          item.project.photoIds.length > 0 ? 'photos' : 'swatch'
        }
        renderItem={({item}) => (
          <FeedCard
            {...item}
            onPress={openProject}
            onMenuPress={menu.open}
            onSearch={submit}
          />
        )}
        paging={feed.paging}
        onRefresh={feed.refresh}
        endMessage={
          feed.savedAt
            ? undefined
            : t(search.isActive ? 'feed.search.end' : 'feed.end')
        }
      />
      <CommunityMenu controller={menu} />
    </>
  );
};
