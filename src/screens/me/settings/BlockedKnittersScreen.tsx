import type {ListRenderItem} from '@shopify/flash-list';
import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import FlagsIllustration from '../../../../assets/illustrations/empty_flags.svg';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {LoadError} from '../../../components/LoadError';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {useBlockedUsersInfiniteQuery} from '../../../lib/api/accountApi';
import type {UserSummary} from '../../../lib/api/generated';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {BlockedKnitterRow} from './BlockedKnitterRow';

// The key keeps a recycled row from showing the request state of another user.
const renderRow: ListRenderItem<UserSummary> = ({item}) => (
  <BlockedKnitterRow key={item.id} user={item} />
);

const BlockedKnitterList = () => {
  const {t} = useTranslation();
  const query = useBlockedUsersInfiniteQuery();
  const users = query.currentData?.pages.flatMap(page => page.items);

  if (!users) {
    return query.isFetching ? (
      <Skeleton style={styles.skeleton}>
        {range(3).map(index => (
          <SkeletonBlock key={index} height={62} radius={radii.card} />
        ))}
      </Skeleton>
    ) : (
      <LoadError onRetry={query.refetch} />
    );
  }

  if (users.length === 0) {
    return (
      <EmptyState
        illustration={FlagsIllustration}
        title={t('me.blocked.empty.title')}
        message={t('me.blocked.empty.message')}
      />
    );
  }

  return (
    <PagedList
      data={users}
      keyExtractor={user => user.id}
      renderItem={renderRow}
      paging={query}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <AppText variant="caption" color="textMuted" style={styles.explanation}>
          {t('me.blocked.explanation')}
        </AppText>
      }
    />
  );
};

export const BlockedKnittersScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen>
      <NavigationHeader title={t('me.blocked.title')} />
      <BlockedKnitterList />
    </Screen>
  );
};

const styles = StyleSheet.create({
  explanation: {marginBottom: spacing.medium},
  skeleton: {gap: spacing.small, padding: sizes.screenMargin},
});
