import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Spinner} from './Spinner';

/** The paging fields of an RTK Query infinite query result. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

interface PagingFooterProps {
  paging: Paging;
  endMessage?: string;
}

/** After a failure, only the footer's Retry loads the page, so scrolling sends no repeated requests. */
export const loadNextPage = (paging: Paging): void => {
  if (paging.hasNextPage && !paging.isFetching && !paging.isError) {
    paging.fetchNextPage();
  }
};

export const PagingFooter = ({paging, endMessage}: PagingFooterProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const hasFailed = paging.hasNextPage && paging.isError && !paging.isFetching;
  const message = paging.hasNextPage
    ? hasFailed && t('common.loadMoreFailed')
    : endMessage;

  return (
    <View style={[styles.footer, {marginBottom: insets.bottom}]}>
      {message ? (
        <AppText variant="caption" color="textMuted" align="center">
          {message}
        </AppText>
      ) : null}
      {hasFailed && (
        <Button
          label={t('common.retry')}
          icon={faRotateRight}
          variant="secondary"
          isCompact
          onPress={paging.fetchNextPage}
        />
      )}
      {paging.hasNextPage && !hasFailed && <Spinner />}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
  },
});
