import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
}

export const SectionHeader = ({title, detail, action}: SectionHeaderProps) => (
  <View style={styles.header}>
    <AppText role="heading" variant="sectionTitle" style={styles.title}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    ) : null}
    {action && (
      <Button {...action} variant="text" isCompact style={styles.action} />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  title: {flex: 1},
  // The touch target extends past the title's line and into the screen margin.
  action: {marginVertical: -9, marginRight: -spacing.small},
});
