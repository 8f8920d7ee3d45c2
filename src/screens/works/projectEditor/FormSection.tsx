import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SectionHeader} from '../../../components/SectionHeader';
import {spacing} from '../../../styles/tokens';

interface FormSectionProps {
  title?: string;
  children: ReactNode;
}

export const FormSection = ({title, children}: FormSectionProps) => (
  <View style={styles.section}>
    {title ? <SectionHeader title={title} /> : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.medium, marginBottom: spacing.tiny},
});
