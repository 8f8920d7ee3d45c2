import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../lib/hooks/useFormatters';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';

interface StatRowProps {
  stats: {label: string; value: number}[];
}

/** Numbers over their labels in equal columns, for use inside a `Card`. */
export const StatRow = ({stats}: StatRowProps) => {
  const {formatNumber} = useFormatters();

  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(value)}`}
          style={styles.stat}>
          <AppText variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 10,
  },
  stat: {flex: 1, alignItems: 'center'},
});
