import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import type {HiddenProject} from '../../../lib/api/generated';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import {CardHeading} from './CardHeading';
import {cardStyles} from './cardStyles';
import type {ModerationCardProps} from './ModerationList';

/** Has no photo and opens nothing, because only its owner may see a hidden project. */
export const HiddenProjectCard = ({
  item: project,
  isBusy,
  onDecide,
}: ModerationCardProps<HiddenProject>) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const styles = useStyles();

  return (
    <Card style={cardStyles.card}>
      <View style={cardStyles.header}>
        <View style={[cardStyles.thumbnail, styles.placeholder]}>
          <Icon icon={faEyeSlash} size={24} color="textMuted" />
        </View>
        <CardHeading
          title={project.title}
          nickname={project.ownerNickname}
          status={t('moderation.hidden.since', {
            age: formatRelativeTime(project.hiddenAt),
          })}
        />
      </View>
      <View style={styles.reasons}>
        {project.reasons.map(reason => (
          <Badge key={reason} label={t(`knitting.flagReason.${reason}`)} />
        ))}
      </View>
      <Button
        label={t('moderation.unhide.action')}
        icon={faEye}
        variant="secondary"
        isCompact
        isDisabled={isBusy}
        onPress={() => onDecide({action: 'unhide', project})}
      />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  reasons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
}));
