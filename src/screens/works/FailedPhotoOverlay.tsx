import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

interface FailedPhotoOverlayProps {
  onRetry: () => void;
}

export const FailedPhotoOverlay = ({onRetry}: FailedPhotoOverlayProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={t('works.photos.retry')}
      onPress={() => onRetry()}
      style={styles.overlay}>
      <Icon icon={faRotateRight} size={22} color="onScrim" />
      <AppText variant="label" color="onScrim">
        {t('common.retry')}
      </AppText>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radii.field,
    backgroundColor: colors.scrim,
  },
}));
