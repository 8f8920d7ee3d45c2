import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {spacing} from '../../../styles/tokens';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export const SettingsSection = ({title, children}: SettingsSectionProps) => (
  <View style={styles.section}>
    <AppText role="heading" variant="label" color="textMuted">
      {title}
    </AppText>
    <ListCard>{children}</ListCard>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.small},
});
