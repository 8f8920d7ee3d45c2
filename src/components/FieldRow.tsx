import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../styles/tokens';

interface FieldRowProps {
  children: ReactNode;
}

const MIN_COLUMN_WIDTH = 150;

/** Lays fields or buttons out in equal columns, which stack on a narrow screen or at a large text size. */
export const FieldRow = ({children}: FieldRowProps) => {
  const {fontScale} = useWindowDimensions();
  const columnStyle = [
    styles.column,
    {flexBasis: MIN_COLUMN_WIDTH * fontScale},
  ];

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={columnStyle}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium},
  column: {flexGrow: 1, flexShrink: 1},
});
