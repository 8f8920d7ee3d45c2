import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {TILE_GAP} from '../../components/CommunityProjectTile';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {StatRow} from '../../components/StatRow';
import type {UserProfile} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {radii, sizes, spacing} from '../../styles/tokens';

interface KnitterHeaderProps {
  profile: UserProfile;
}

const AVATAR_SIZE = 88;

export const KnitterHeader = ({profile}: KnitterHeaderProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  return (
    <View style={styles.header}>
      <Avatar user={profile} size={AVATAR_SIZE} />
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
  const tileWidth = useColumnWidth(2, TILE_GAP);
  const tile = (
    <SkeletonBlock width={tileWidth} height={tileWidth} radius={radii.card} />
  );

  return (
    <Skeleton style={[styles.header, styles.skeleton]}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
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

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: TILE_GAP / 2,
    paddingBottom: spacing.large,
  },
  fullWidth: {alignSelf: 'stretch'},
  skeleton: {paddingHorizontal: sizes.screenMargin},
  skeletonTiles: {flexDirection: 'row', gap: TILE_GAP, marginTop: spacing.tiny},
});
