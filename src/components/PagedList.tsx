import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet} from 'react-native';

import {useRefresh} from '../lib/hooks/useRefresh';
import {sizes} from '../styles/tokens';
import {AppRefreshControl} from './AppRefreshControl';
import {loadNextPage, type Paging, PagingFooter} from './PagingFooter';

interface PagedListProps<Item> extends FlashListProps<Item> {
  /** The result of an RTK Query infinite query. */
  paging: Paging;
  onRefresh: () => PromiseLike<unknown>;
  /** Shown after the last page. */
  endMessage?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** Without it, FlashList holds the scroll position and hides items that are inserted at the top. */
export const FREE_SCROLL_POSITION = {disabled: true};

/** A list with the screen margin, pull-to-refresh, and loading of the next page with a retry. */
export const PagedList = <Item,>({
  paging,
  onRefresh,
  endMessage,
  ...listProps
}: PagedListProps<Item>) => {
  const refresh = useRefresh(onRefresh);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      refreshControl={<AppRefreshControl {...refresh} />}
      onEndReached={() => loadNextPage(paging)}
      onEndReachedThreshold={1.5}
      ListFooterComponent={
        listProps.data?.length ? (
          <PagingFooter paging={paging} endMessage={endMessage} />
        ) : null
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: sizes.screenMargin},
});
