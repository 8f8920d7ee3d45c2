import type {ComponentType, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import {spacing} from '../styles/tokens';
import {AppText} from './AppText';

export interface EmptyStateProps {
  illustration: ComponentType<SvgProps>;
  title: string;
  message?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An illustration with its texts, for use inside a list or a sheet. */
export const IllustratedMessage = ({
  illustration: Illustration,
  title,
  message,
  children,
}: EmptyStateProps) => (
  <View style={styles.message}>
    <View aria-hidden>
      <Illustration width={224} height={168} />
    </View>
    <AppText role="heading" variant="headline" align="center">
      {title}
    </AppText>
    {message ? (
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    ) : null}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

/** An `IllustratedMessage` centered in the rest of the screen. It scrolls if it does not fit. */
export const EmptyState = (props: EmptyStateProps) => (
  <ScrollView
    alwaysBounceVertical={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.screen}>
    <IllustratedMessage {...props} />
  </ScrollView>
);

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxlarge,
    paddingTop: spacing.small,
    paddingBottom: 88,
  },
  message: {alignItems: 'center', gap: spacing.small},
  actions: {maxWidth: '100%', gap: spacing.small, marginTop: spacing.medium},
});
