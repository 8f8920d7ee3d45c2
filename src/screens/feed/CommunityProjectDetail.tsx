import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppRefreshControl} from '../../components/AppRefreshControl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import type {HeroButtonVariant} from '../../components/HeroHeader';
import {IconButton} from '../../components/IconButton';
import {LikeButton} from '../../components/LikeButton';
import {
  loadNextPage,
  type Paging,
  PagingFooter,
} from '../../components/PagingFooter';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {isNotFoundError} from '../../lib/api/errors';
import {
  useGetProjectQuery,
  useStepPagesInfiniteQuery,
} from '../../lib/api/feedApi';
import {useIsCurrentUser} from '../../lib/hooks/useIsCurrentUser';
import {useRefresh} from '../../lib/hooks/useRefresh';
import {useSheet} from '../../lib/hooks/useSheet';
import {sizes, spacing} from '../../styles/tokens';
import {MaterialsCard} from '../works/detail/MaterialsCard';
import {ProjectTimeline} from '../works/detail/ProjectTimeline';
import {TimelineStep} from '../works/detail/TimelineStep';
import {KnitterLink} from './KnitterLink';
import {ProjectSkeleton} from './ProjectSkeleton';
import {RecordFallback} from './RecordFallback';
import {CommunityMenu, type MenuSubject} from './moderation/CommunityMenu';

interface CommunityProjectDetailProps {
  projectId: string;
}

interface EmptyTimelineProps {
  paging: Paging;
  onRetry: () => void;
}

const EmptyTimeline = ({paging, onRetry}: EmptyTimelineProps) => {
  const {t} = useTranslation();

  if (paging.isFetching) {
    return <Spinner />;
  }
  return paging.isError ? (
    <Banner
      icon={faRotateRight}
      message={t('feed.detail.stepsFailed')}
      detail={t('common.retry')}
      onPress={onRetry}
    />
  ) : (
    <AppText color="textMuted">{t('feed.detail.noSteps')}</AppText>
  );
};

export const CommunityProjectDetail = ({
  projectId,
}: CommunityProjectDetailProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useSheet<MenuSubject>();
  // `projectId` can come from a link, so it may hold `/` or `?`.
  const encodedId = encodeURIComponent(projectId);
  const projectResult = useGetProjectQuery({projectId: encodedId});
  const stepsResult = useStepPagesInfiniteQuery(encodedId);
  const project = projectResult.currentData;
  const steps = useMemo(
    () => stepsResult.currentData?.pages.flatMap(page => page.items) ?? [],
    [stepsResult.currentData],
  );
  // True for a project that the diary on this device has not fetched yet.
  const isOwnProject = useIsCurrentUser(project?.ownerId);

  const refetch = () =>
    Promise.all([projectResult.refetch(), stepsResult.refetch()]);
  const refresh = useRefresh(refetch);

  if (!project || isNotFoundError(projectResult.error)) {
    return (
      <RecordFallback
        recordName="project"
        error={projectResult.isFetching ? undefined : projectResult.error}
        skeleton={<ProjectSkeleton />}
        onRetry={refetch}
      />
    );
  }

  const renderHeaderActions = (variant: HeroButtonVariant) =>
    !isOwnProject && (
      <IconButton
        icon={faEllipsis}
        variant={variant}
        label={t('works.detail.options')}
        onPress={() => menu.open({user: project.owner, project})}
      />
    );

  return (
    <Screen isFullBleed>
      <ProjectTimeline
        project={project}
        steps={steps}
        renderHeaderActions={renderHeaderActions}
        renderStep={stepProps => <TimelineStep {...stepProps} />}
        ListEmptyComponent={
          <View style={styles.emptyTimeline}>
            <EmptyTimeline paging={stepsResult} onRetry={refetch} />
          </View>
        }
        ListFooterComponent={
          stepsResult.hasNextPage ? <PagingFooter paging={stepsResult} /> : null
        }
        onEndReached={() => loadNextPage(stepsResult)}
        refreshControl={<AppRefreshControl {...refresh} />}>
        <MaterialsCard project={project} />
      </ProjectTimeline>
      <BottomBar>
        <View style={styles.owner}>
          <KnitterLink user={project.owner} avatarSize={40} />
        </View>
        <LikeButton project={project} />
      </BottomBar>
      <CommunityMenu controller={menu} onBlocked={navigation.goBack} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyTimeline: {
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.tiny,
  },
  owner: {flex: 1, flexDirection: 'row'},
});
