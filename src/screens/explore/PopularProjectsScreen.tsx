import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import LikesIllustration from '../../../assets/illustrations/empty_likes.svg';
import {AppRefreshControl} from '../../components/AppRefreshControl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadError} from '../../components/LoadError';
import {NavigationHeader} from '../../components/NavigationHeader';
import {OfflineCopyBanner} from '../../components/OfflineCopyBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useRefresh} from '../../lib/hooks/useRefresh';
import {useOpenTab} from '../../navigation/useOpenTab';
import {spacing} from '../../styles/tokens';
import {PopularProjectsSkeleton} from './ExploreSkeletons';
import {RankedProjectRow} from './RankedProject';
import {useTrends} from './useTrends';

const ProjectRanking = () => {
  const {t} = useTranslation();
  const {data: trends, savedAt, hasFailed, refetch} = useTrends();
  const refresh = useRefresh(refetch);
  const openTab = useOpenTab();

  if (!trends) {
    return hasFailed ? (
      <LoadError onRetry={refetch} />
    ) : (
      <PopularProjectsSkeleton />
    );
  }

  if (trends.projects.length === 0) {
    return (
      <EmptyState
        illustration={LikesIllustration}
        title={t('explore.projects.empty.title')}
        message={t('explore.projects.empty.message')}>
        <Button
          label={t('explore.projects.empty.action')}
          onPress={() => openTab({screen: 'Feed', params: {}})}
        />
      </EmptyState>
    );
  }

  return (
    <ScreenScrollView
      refreshControl={<AppRefreshControl {...refresh} />}
      contentContainerStyle={styles.content}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('explore.projects.explanation')}
      </AppText>
      {savedAt !== undefined && (
        <OfflineCopyBanner savedAt={savedAt} onRetry={refetch} />
      )}
      {trends.projects.map((project, index) => (
        <RankedProjectRow key={project.id} project={project} rank={index + 1} />
      ))}
    </ScreenScrollView>
  );
};

export const PopularProjectsScreen = () => {
  const {t} = useTranslation();

  return (
    <Screen>
      <NavigationHeader title={t('explore.projects.title')} />
      <ProjectRanking />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.medium, paddingTop: 0},
});
