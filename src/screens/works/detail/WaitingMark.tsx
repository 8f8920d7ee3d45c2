import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {spacing} from '../../../styles/tokens';

export const WaitingMark = () => {
  const {t} = useTranslation();

  return (
    <View style={styles.mark}>
      <Icon icon={faCloudArrowUp} size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {t('works.waiting')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
});
