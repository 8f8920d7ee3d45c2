import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  type EmptyStateProps,
  IllustratedMessage,
} from '../../../components/EmptyState';
import {LoadError} from '../../../components/LoadError';
import {OfflineCopyBanner} from '../../../components/OfflineCopyBanner';
import {PagedList} from '../../../components/PagedList';
import type {Paging} from '../../../components/PagingFooter';
import {
  getStaleDataTime,
  type QueryState,
} from '../../../lib/hooks/useOfflineData';
import {useSheet} from '../../../lib/hooks/useSheet';
import {sizes, spacing} from '../../../styles/tokens';
import {DecisionSheet} from './DecisionSheet';
import {ModerationSkeleton} from './ModerationSkeleton';
import {type Decision, useDecisionSender} from './useDecisionSender';

export interface ModerationCardProps<Item> {
  item: Item;
  isBusy: boolean;
  onDecide: (decision: Decision) => void;
}

interface PagedQuery<Item> extends Paging, QueryState {
  currentData?: {pages: {items: Item[]}[]};
  refetch: () => PromiseLike<unknown>;
}

interface ModerationListProps<Item> {
  query: PagedQuery<Item>;
  card: ComponentType<ModerationCardProps<Item>>;
  getProjectId: (item: Item) => string;
  emptyState: EmptyStateProps;
}

/** The states, paging and confirmation that the Reported and Hidden lists share. */
export const ModerationList = <Item,>({
  query,
  card: ItemCard,
  getProjectId,
  emptyState,
}: ModerationListProps<Item>) => {
  const decisionSheet = useSheet<Decision>();
  const {busyProjectIds, sendDecision} = useDecisionSender();

  if (!query.currentData) {
    return query.isError ? (
      <LoadError onRetry={query.refetch} />
    ) : (
      <ModerationSkeleton />
    );
  }

  const savedAt = getStaleDataTime(query);
  return (
    <>
      {savedAt !== undefined && (
        <View style={styles.banner}>
          <OfflineCopyBanner savedAt={savedAt} onRetry={query.refetch} />
        </View>
      )}
      <PagedList
        data={query.currentData.pages.flatMap(page => page.items)}
        keyExtractor={getProjectId}
        renderItem={({item}) => (
          <ItemCard
            item={item}
            isBusy={busyProjectIds.includes(getProjectId(item))}
            onDecide={decisionSheet.open}
          />
        )}
        paging={query}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <IllustratedMessage {...emptyState} />
          </View>
        }
      />
      <DecisionSheet controller={decisionSheet} onConfirm={sendDecision} />
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.medium,
  },
  emptyState: {padding: spacing.large, paddingTop: 72},
});
