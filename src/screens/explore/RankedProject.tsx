import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  AppPressable,
  type AppPressableProps,
} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProjectCover} from '../../components/ProjectCover';
import type {PopularProject} from '../../lib/api/generated';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {formatYarnName} from '../../lib/i18n/formatters';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {RankNumber} from './RankNumber';
import {describeProject} from './trendDescriptions';

interface RankedProjectProps {
  project: PopularProject;
  rank: number;
}

export const TILE_COVER_SIZE = {width: 200, height: 236};
export const ROW_COVER_SIZE = {width: 84, height: 84};

const ProjectButton = ({
  project,
  rank,
  ...pressableProps
}: RankedProjectProps & AppPressableProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <AppPressable
      aria-label={describeProject(t, project, rank)}
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }
      {...pressableProps}
    />
  );
};

const OwnerAndLikes = ({project}: Pick<RankedProjectProps, 'project'>) => {
  const {formatNumber} = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.ownerAndLikes}>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        style={styles.column}>
        {project.owner.nickname}
      </AppText>
      <Icon icon={faHeart} size={13} color="accent" />
      <AppText variant="label" color="textMuted">
        {formatNumber(project.recentLikeCount)}
      </AppText>
    </View>
  );
};

export const RankedProjectTile = ({project, rank}: RankedProjectProps) => {
  const styles = useStyles();

  return (
    <ProjectButton project={project} rank={rank} style={styles.tile}>
      <ProjectCover
        photoId={project.photoIds[0]}
        yarns={project.yarns}
        displayWidth={TILE_COVER_SIZE.width}
        style={styles.tileCover}
      />
      <View style={styles.rankBadge}>
        <AppText variant="cardTitle" maxFontSizeMultiplier={1.3}>
          {rank}
        </AppText>
      </View>
      <View style={styles.tileTexts}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {project.title}
        </AppText>
        <OwnerAndLikes project={project} />
      </View>
    </ProjectButton>
  );
};

export const RankedProjectRow = ({project, rank}: RankedProjectProps) => {
  const styles = useStyles();
  const [firstYarn] = project.yarns;

  return (
    <ProjectButton project={project} rank={rank} style={styles.row}>
      <RankNumber rank={rank} />
      <ProjectCover
        photoId={project.photoIds[0]}
        yarns={project.yarns}
        displayWidth={ROW_COVER_SIZE.width}
        style={styles.rowCover}
      />
      <View style={styles.column}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {project.title}
        </AppText>
        {firstYarn && (
          <AppText variant="caption" numberOfLines={1}>
            {formatYarnName(firstYarn)}
          </AppText>
        )}
        <OwnerAndLikes project={project} />
      </View>
    </ProjectButton>
  );
};

const useStyles = createThemedStyles(colors => ({
  column: {flex: 1},
  ownerAndLikes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  tile: {width: TILE_COVER_SIZE.width},
  tileCover: {
    ...TILE_COVER_SIZE,
    marginBottom: spacing.small,
    borderRadius: radii.photo,
  },
  tileTexts: {paddingRight: spacing.medium},
  rankBadge: {
    position: 'absolute',
    top: 10,
    left: 10,
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  rowCover: {...ROW_COVER_SIZE, borderRadius: radii.card},
}));
