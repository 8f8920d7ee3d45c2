import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../styles/tokens';

interface ChipGroupProps {
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export const ChipGroup = ({children}: ChipGroupProps) => (
  <View style={styles.group}>{children}</View>
);

/** One line of chips that scrolls to the screen's edges, through its parent's screen margin. */
export const ChipScroller = ({children}: ChipGroupProps) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scroller}
    contentContainerStyle={styles.scrollerContent}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin},
  scrollerContent: {gap: spacing.small, paddingHorizontal: sizes.screenMargin},
});
