import clamp from 'lodash/clamp';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ColorFamily, ColorTrend} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {spacing} from '../../styles/tokens';
import {ColorTile} from './ColorTile';

interface ColorGridProps {
  colors: ColorTrend[];
  onSelect: (family: ColorFamily) => void;
}

const COLUMN_GAP = 10;
// The window width per column at which a name and its share fit on one line.
const MIN_WIDTH_PER_COLUMN = 90;

export const ColorGrid = ({colors, onSelect}: ColorGridProps) => {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MIN_WIDTH_PER_COLUMN * fontScale)),
    2,
    4,
  );
  const tileWidth = useColumnWidth(columnCount, COLUMN_GAP);

  return (
    <View style={styles.grid}>
      {colors.map(color => (
        <ColorTile
          key={color.family}
          color={color}
          width={tileWidth}
          onPress={() => onSelect(color.family)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: spacing.medium,
  },
});
