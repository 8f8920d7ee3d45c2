import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import WorksIllustration from '../../../assets/illustrations/empty_works.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {OfflineCopyBanner} from '../../components/OfflineCopyBanner';
import {useOpenTab} from '../../navigation/useOpenTab';
import {sizes, spacing} from '../../styles/tokens';
import {FeedList} from './FeedList';
import {FeedSkeleton} from './FeedSkeleton';
import {NoMatches} from './search/NoMatches';
import type {FeedSearch} from './search/useFeedSearch';
import type {Feed} from './useFeed';

interface FeedContentProps {
  feed: Feed;
  search: FeedSearch;
}

const EmptyFeed = ({feed}: Pick<FeedContentProps, 'feed'>) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();

  return (
    <EmptyState
      illustration={WorksIllustration}
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}>
      <Button
        label={t('feed.empty.action')}
        onPress={() => openTab({screen: 'Works'})}
      />
      <Button
        label={t('feed.empty.refresh')}
        variant="text"
        isLoading={feed.paging.isFetching}
        onPress={feed.refresh}
      />
    </EmptyState>
  );
};

export const FeedContent = ({feed, search}: FeedContentProps) => {
  const {pages, savedAt, refresh} = feed;
  const firstPage = pages?.[0];

  if (!pages || !firstPage) {
    return feed.hasFailed ? <LoadError onRetry={refresh} /> : <FeedSkeleton />;
  }

  const emptyState = search.isActive ? (
    <NoMatches correction={firstPage.correction} search={search} />
  ) : (
    <EmptyFeed feed={feed} />
  );

  return (
    <>
      {savedAt ? (
        <View style={styles.banner}>
          <OfflineCopyBanner savedAt={savedAt} onRetry={refresh} />
        </View>
      ) : null}
      {firstPage.items.length > 0 ? (
        <FeedList pages={pages} feed={feed} search={search} />
      ) : (
        emptyState
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: sizes.screenMargin, marginVertical: spacing.tiny},
});
