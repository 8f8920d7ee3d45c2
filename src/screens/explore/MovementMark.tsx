import {faCaretDown} from '@fortawesome/free-solid-svg-icons/faCaretDown';
import {faCaretUp} from '@fortawesome/free-solid-svg-icons/faCaretUp';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {Movement} from './trendDescriptions';

interface MovementMarkProps {
  movement: Movement;
}

export const MovementMark = ({
  movement: {rankChange, isNew},
}: MovementMarkProps) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  if (isNew) {
    return (
      <AppText variant="label" color="accent">
        {t('explore.movement.new')}
      </AppText>
    );
  }
  if (!rankChange) {
    return <Icon icon={faMinus} size={10} color="textMuted" />;
  }

  const color = rankChange > 0 ? 'success' : 'textMuted';
  return (
    <View style={styles.mark}>
      <Icon
        icon={rankChange > 0 ? faCaretUp : faCaretDown}
        size={13}
        color={color}
      />
      <AppText variant="label" color={color}>
        {formatNumber(Math.abs(rankChange))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: 1},
});
