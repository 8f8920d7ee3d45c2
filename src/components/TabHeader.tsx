import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../styles/tokens';
import {AppText} from './AppText';

export interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The large title of a tab, including the screen margin. */
export const TabHeader = ({title, subtitle, action}: TabHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.texts}>
      <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.small,
  },
  texts: {flex: 1},
});
