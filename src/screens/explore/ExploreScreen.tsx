import {faInfo} from '@fortawesome/free-solid-svg-icons/faInfo';
import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import WorksIllustration from '../../../assets/illustrations/empty_works.svg';
import {AppRefreshControl} from '../../components/AppRefreshControl';
import {Button} from '../../components/Button';
import {IllustratedMessage} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {LoadError} from '../../components/LoadError';
import {OfflineCopyBanner} from '../../components/OfflineCopyBanner';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useRefresh} from '../../lib/hooks/useRefresh';
import {useSheet} from '../../lib/hooks/useSheet';
import {useOpenTab} from '../../navigation/useOpenTab';
import {sizes, spacing} from '../../styles/tokens';
import {CountingSheet} from './CountingSheet';
import {ExploreSkeleton} from './ExploreSkeletons';
import {TrendSections} from './TrendSections';
import {useTrends} from './useTrends';

const EmptyCommunity = () => {
  const {t} = useTranslation();
  const openTab = useOpenTab();

  return (
    <View style={styles.emptyCommunity}>
      <IllustratedMessage
        illustration={WorksIllustration}
        title={t('explore.empty.title')}
        message={t('explore.empty.message')}>
        <Button
          label={t('explore.empty.action')}
          onPress={() => openTab({screen: 'Works'})}
        />
      </IllustratedMessage>
    </View>
  );
};

export const ExploreScreen = () => {
  const {t} = useTranslation();
  const {data: trends, savedAt, hasFailed, refetch} = useTrends();
  const refresh = useRefresh(refetch);
  const countingSheet = useSheet();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const header = (
    <TabHeader
      title={t('common.tabs.Explore')}
      subtitle={t('explore.subtitle')}
      action={
        <IconButton
          icon={faInfo}
          iconSize={16}
          variant="muted"
          label={t('explore.method.title')}
          onPress={countingSheet.open}
        />
      }
    />
  );

  return (
    <Screen>
      {trends ? (
        <ScrollView
          ref={scrollRef}
          refreshControl={<AppRefreshControl {...refresh} />}
          contentContainerStyle={styles.content}>
          {header}
          {savedAt !== undefined && (
            <View style={styles.banner}>
              <OfflineCopyBanner savedAt={savedAt} onRetry={refetch} />
            </View>
          )}
          {trends.projects.length > 0 || trends.brands.length > 0 ? (
            <TrendSections trends={trends} />
          ) : (
            <EmptyCommunity />
          )}
        </ScrollView>
      ) : (
        <>
          {header}
          {hasFailed ? <LoadError onRetry={refetch} /> : <ExploreSkeleton />}
        </>
      )}
      <CountingSheet controller={countingSheet} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  banner: {paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.tiny},
  emptyCommunity: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxlarge,
    paddingBottom: 88,
  },
});
