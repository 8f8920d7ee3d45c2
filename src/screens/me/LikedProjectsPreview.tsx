import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {useNavigation} from '@react-navigation/native';
import range from 'lodash/range';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ProjectCover} from '../../components/ProjectCover';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useListLikedProjectsQuery} from '../../lib/api/accountApi';
import type {ProjectCard} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {useOfflineData} from '../../lib/hooks/useOfflineData';
import {useOpenTab} from '../../navigation/useOpenTab';
import {radii, spacing} from '../../styles/tokens';
import {LIKED_PROJECTS_COPY_NAME} from './LikedProjectsScreen';
import {RetryCard} from './RetryCard';

interface CoverRowProps {
  projects: ProjectCard[];
}

const COVER_COUNT = 3;
const COVER_GAP = spacing.small;

const useCoverSize = () => {
  const width = useColumnWidth(COVER_COUNT, COVER_GAP);
  return {width, height: width * 1.25};
};

const CoverRowSkeleton = () => {
  const size = useCoverSize();

  return (
    <Skeleton style={styles.covers}>
      {range(COVER_COUNT).map(index => (
        <SkeletonBlock key={index} {...size} radius={radii.field} />
      ))}
    </Skeleton>
  );
};

const CoverRow = ({projects}: CoverRowProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const size = useCoverSize();

  if (projects.length === 0) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={faHeart} />}
          title={t('me.liked.empty.title')}
          subtitle={t('me.liked.empty.action')}
          onPress={() => openTab({screen: 'Feed'})}
        />
      </Card>
    );
  }

  return (
    <View style={styles.covers}>
      {projects.slice(0, COVER_COUNT).map(project => (
        <AppPressable
          key={project.id}
          aria-label={project.title}
          onPress={() =>
            navigation.navigate('ProjectDetail', {projectId: project.id})
          }>
          <ProjectCover
            photoId={project.photoIds[0]}
            yarns={project.yarns}
            displayWidth={size.width}
            style={[styles.cover, size]}
          />
        </AppPressable>
      ))}
    </View>
  );
};

/** The covers of the most recently liked projects. */
export const LikedProjectsPreview = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useListLikedProjectsQuery({});
  const {data, hasFailed} = useOfflineData(
    LIKED_PROJECTS_COPY_NAME,
    query.currentData,
    query,
  );
  const projects = data?.items;

  const seeAllAction = {
    label: t('me.liked.seeAll'),
    onPress: () => navigation.navigate('LikedProjects'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('me.liked.title')}
        action={projects?.length ? seeAllAction : undefined}
      />
      {projects && <CoverRow projects={projects} />}
      {!projects && !hasFailed && <CoverRowSkeleton />}
      {hasFailed && (
        <RetryCard
          title={t('common.loadError.title')}
          onRetry={query.refetch}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.medium, marginTop: spacing.tiny},
  covers: {flexDirection: 'row', gap: COVER_GAP},
  cover: {borderRadius: radii.field},
});
