import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {useAppSelector} from '../../lib/hooks/store';
import {selectRejectedWrites} from '../../lib/store/queueSlice';
import {selectIsServerUnreachable} from '../../lib/store/syncSlice';
import {sizes, spacing} from '../../styles/tokens';

/** The offline banner and the notice of rejected writes, including the screen margin. */
export const SyncBanners = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsServerUnreachable);
  const rejectedCount = useAppSelector(selectRejectedWrites).length;
  if (!isOffline && rejectedCount === 0) {
    return null;
  }

  return (
    <View style={styles.banners}>
      <OfflineBanner />
      {rejectedCount > 0 && (
        <Banner
          icon={faTriangleExclamation}
          message={t('works.rejected.count', {count: rejectedCount})}
          detail={t('works.rejected.review')}
          onPress={() => navigation.navigate('RejectedWrites')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banners: {
    gap: spacing.small,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.small,
  },
});
