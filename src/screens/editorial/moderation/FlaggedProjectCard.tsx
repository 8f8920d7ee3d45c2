import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ProjectCover} from '../../../components/ProjectCover';
import type {
  FlaggedProject,
  FlagReasonSummary,
} from '../../../lib/api/generated';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {spacing} from '../../../styles/tokens';
import {CardHeading} from './CardHeading';
import {cardStyles, THUMBNAIL_SIZE} from './cardStyles';
import type {ModerationCardProps} from './ModerationList';

const ReasonSummary = ({reason, flagCount, notes}: FlagReasonSummary) => {
  const {t} = useTranslation();

  return (
    <View style={styles.summary}>
      <View style={styles.reason}>
        <AppText variant="bodyStrong" style={styles.reasonName}>
          {t(`knitting.flagReason.${reason}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('moderation.reported.count', {count: flagCount})}
        </AppText>
      </View>
      {notes.map((note, index) => (
        <AppText key={index} color="textMuted">
          {t('moderation.reported.note', {note})}
        </AppText>
      ))}
    </View>
  );
};

export const FlaggedProjectCard = ({
  item: {project, flagCount, lastFlaggedAt, reasons},
  isBusy,
  onDecide,
}: ModerationCardProps<FlaggedProject>) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const navigation = useNavigation();

  return (
    <Card style={cardStyles.card}>
      <AppPressable
        onPress={() =>
          navigation.navigate('ProjectDetail', {projectId: project.id})
        }
        style={cardStyles.header}>
        <ProjectCover
          photoId={project.photoIds[0]}
          yarns={project.yarns}
          displayWidth={THUMBNAIL_SIZE}
          style={cardStyles.thumbnail}
        />
        <CardHeading
          title={project.title}
          nickname={project.owner.nickname}
          status={joinDetails([
            t('moderation.reported.count', {count: flagCount}),
            formatRelativeTime(lastFlaggedAt),
          ])}
        />
        <Icon icon={faChevronRight} size={13} color="textMuted" />
      </AppPressable>
      {reasons.map(summary => (
        <ReasonSummary key={summary.reason} {...summary} />
      ))}
      <View style={styles.actions}>
        <Button
          label={t('moderation.dismiss.action')}
          variant="secondary"
          isCompact
          isDisabled={isBusy}
          onPress={() => onDecide({action: 'dismiss', project})}
          style={styles.action}
        />
        <Button
          label={t('moderation.hide.action')}
          icon={faEyeSlash}
          variant="destructive"
          isCompact
          isDisabled={isBusy}
          onPress={() => onDecide({action: 'hide', project})}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.tiny},
  reason: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  reasonName: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  action: {flexGrow: 1, minWidth: '45%'},
});
