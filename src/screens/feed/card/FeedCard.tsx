import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {LikeButton} from '../../../components/LikeButton';
import type {FieldMatch, ProjectCard} from '../../../lib/api/generated';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {useIsCurrentUser} from '../../../lib/hooks/useIsCurrentUser';
import type {FeedParams} from '../../../navigation/types';
import {sizes, spacing} from '../../../styles/tokens';
import {KnitterLink} from '../KnitterLink';
import type {MenuSubject} from '../moderation/CommunityMenu';
import {CardTexts} from './CardTexts';
import {PhotoCarousel} from './PhotoCarousel';
import {YarnChips} from './YarnChips';

export interface FeedItem {
  project: ProjectCard;
  /** Undefined unless the feed is searched by text. */
  matches: FieldMatch[] | undefined;
}

interface FeedCardProps extends FeedItem {
  onPress: (project: ProjectCard) => void;
  onMenuPress: (subject: MenuSubject) => void;
  onSearch: (params: FeedParams) => void;
}

export const FeedCard = memo(
  ({project, matches = [], onPress, onMenuPress, onSearch}: FeedCardProps) => {
    const {t} = useTranslation();
    const {formatRelativeTime} = useFormatters();
    const isOwnProject = useIsCurrentUser(project.owner.id);

    const handlePress = () => onPress(project);

    return (
      <View style={styles.card}>
        <View style={styles.header}>
          <KnitterLink user={project.owner} avatarSize={32} />
          <AppText variant="caption" color="textMuted" style={styles.age}>
            {formatRelativeTime(project.lastStepAt)}
          </AppText>
          {!isOwnProject && (
            <IconButton
              icon={faEllipsis}
              iconSize={16}
              color="textMuted"
              label={t('feed.card.options', {title: project.title})}
              onPress={() => onMenuPress({user: project.owner, project})}
              style={styles.menuButton}
            />
          )}
        </View>
        {/* The key returns a recycled card to its first photo. */}
        <PhotoCarousel
          key={project.id}
          project={project}
          onPress={handlePress}
        />
        <View style={styles.summary}>
          <AppPressable onPress={handlePress} style={styles.texts}>
            <CardTexts project={project} matches={matches} />
          </AppPressable>
          <LikeButton project={project} />
        </View>
        <YarnChips
          yarns={project.yarns}
          onSearch={onSearch}
          onMorePress={handlePress}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.small},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  age: {flexGrow: 1, flexShrink: 0},
  menuButton: {alignItems: 'flex-end'},
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.medium,
  },
  texts: {flex: 1, minHeight: sizes.touchTarget, paddingTop: 9},
});
