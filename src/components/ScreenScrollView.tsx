import type {Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../styles/tokens';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling content with the screen margin, a gap between children, and room for the home bar. */
export const ScreenScrollView = ({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) => {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + spacing.xlarge},
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.large, padding: sizes.screenMargin},
});
