import {useWindowDimensions} from 'react-native';

import {sizes} from '../../styles/tokens';

/** Returns the width of one of `columnCount` columns, `gap` apart, between the screen margins. */
export const useColumnWidth = (columnCount = 1, gap = 0): number => {
  const {width} = useWindowDimensions();
  return Math.floor(
    (width - 2 * sizes.screenMargin - (columnCount - 1) * gap) / columnCount,
  );
};
