import uniqBy from 'lodash/uniqBy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {TILE_GAP} from '../../components/CommunityProjectTile';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {StatRow} from '../../components/StatRow';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {ProjectCard, UserProfile} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../styles/theme';
import {radii, sizes, spacing} from '../../styles/tokens';

interface KnitterHeaderProps {
  profile: UserProfile;
  /** Their yarns color the stripes behind the avatar. */
  projects: ProjectCard[];
}

const AVATAR_SIZE = 80;
const STRIPES_HEIGHT = 96;
const STITCH_WIDTH = 12;
const MAX_STRIPE_COUNT = 6;

export const KnitterHeader = ({profile, projects}: KnitterHeaderProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useStyles();
  const yarns = uniqBy(
    projects.flatMap(project => project.yarns),
    yarn => yarn.colorFamily,
  ).slice(0, MAX_STRIPE_COUNT);

  return (
    <View style={styles.header}>
      <View style={styles.stripes}>
        {yarns.length === 0 && (
          <YarnSwatch
            colorFamily="white"
            stitchWidth={STITCH_WIDTH}
            style={styles.stripe}
          />
        )}
        {yarns.map(({colorFamily, colorHex}) => (
          <YarnSwatch
            key={colorFamily}
            colorFamily={colorFamily}
            colorHex={colorHex}
            stitchWidth={STITCH_WIDTH}
            style={styles.stripe}
          />
        ))}
      </View>
      <View style={styles.avatarRing}>
        <Avatar user={profile} size={AVATAR_SIZE} />
      </View>
      <View style={styles.fullWidth}>
        <AppText role="heading" variant="headline" align="center">
          {profile.nickname ?? t('feed.knitter.unnamed')}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {t('feed.knitter.joined', {
            month: formatDate(profile.createdAt, 'monthYear'),
          })}
        </AppText>
      </View>
      <Card style={styles.fullWidth}>
        <StatRow
          stats={[
            {label: t('feed.knitter.projects'), value: profile.projectCount},
            {label: t('feed.knitter.finished'), value: profile.finishedCount},
            {label: t('feed.knitter.likes'), value: profile.likeCount},
          ]}
        />
      </Card>
    </View>
  );
};

export const KnitterSkeleton = () => {
  const styles = useStyles();
  const tileWidth = useColumnWidth(2, TILE_GAP);
  const tile = (
    <SkeletonBlock width={tileWidth} height={tileWidth} radius={radii.card} />
  );

  return (
    <Skeleton style={[styles.header, styles.skeleton]}>
      <View style={styles.stripes} />
      <View style={styles.avatarRing}>
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
      </View>
      <SkeletonBlock width={160} height={24} />
      <SkeletonBlock width={110} height={14} />
      <SkeletonBlock height={72} radius={radii.card} />
      <View style={styles.skeletonTiles}>
        {tile}
        {tile}
      </View>
    </Skeleton>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: TILE_GAP / 2,
    paddingBottom: spacing.large,
  },
  stripes: {
    alignSelf: 'stretch',
    height: STRIPES_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  stripe: {flex: 1},
  avatarRing: {
    marginTop: -AVATAR_SIZE * 0.7,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  fullWidth: {alignSelf: 'stretch'},
  skeleton: {paddingHorizontal: sizes.screenMargin},
  skeletonTiles: {flexDirection: 'row', gap: TILE_GAP, marginTop: spacing.tiny},
}));
