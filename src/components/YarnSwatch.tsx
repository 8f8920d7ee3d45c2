import range from 'lodash/range';
import {memo, useId} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Defs, G, Path, Pattern, Rect} from 'react-native-svg';

import type {ColorFamily} from '../lib/api/generated';
import {familyColors} from '../styles/tokens';

interface YarnSwatchProps {
  colorFamily: ColorFamily;
  colorHex?: string | null;
  stitchWidth?: number;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

// One stockinette stitch in a 12 x 9 cell: two slanted legs that reach into the row below.
const CELL_WIDTH = 12;
const CELL_HEIGHT = 9;
const STITCH_PATH =
  'M.5 0C4 1 6 6 5.7 13C2 11.5 -.2 6 .5 0ZM11.5 0C8 1 6 6 6.3 13C10 11.5 12.2 6 11.5 0Z';
const HIGHLIGHT_PATH = 'M1.9 2.8Q3.5 5 3.9 8.5M10.1 2.8Q8.5 5 8.1 8.5';

const {red, yellow, green, blue} = familyColors;
const MULTI_ROW_COLORS = [red, red, yellow, yellow, green, green, blue, blue];

export const YarnSwatch = memo(
  ({colorFamily, colorHex, stitchWidth = 8, style}: YarnSwatchProps) => {
    const patternId = `stitches${useId().replace(/\W/g, '')}`;
    const rowColors =
      colorFamily === 'multi'
        ? MULTI_ROW_COLORS
        : [colorHex ?? familyColors[colorFamily]];
    const scale = stitchWidth / CELL_WIDTH;
    const patternHeight = rowColors.length * CELL_HEIGHT;

    return (
      <View
        aria-hidden
        style={[styles.swatch, {backgroundColor: rowColors[0]}, style]}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={patternId}
              patternUnits="userSpaceOnUse"
              width={stitchWidth}
              height={patternHeight * scale}>
              <G transform={`scale(${scale})`}>
                {rowColors.map((color, rowIndex) => (
                  <Rect
                    key={rowIndex}
                    y={rowIndex * CELL_HEIGHT}
                    width={CELL_WIDTH}
                    height={CELL_HEIGHT}
                    fill={color}
                  />
                ))}
                <Rect
                  width={CELL_WIDTH}
                  height={patternHeight}
                  fill="black"
                  fillOpacity={0.26}
                />
                {/* Bottom row first, so each stitch overlaps the one below; row -1 wraps around. */}
                {range(rowColors.length - 1, -2, -1).map(rowIndex => (
                  <G
                    key={rowIndex}
                    transform={`translate(0 ${rowIndex * CELL_HEIGHT})`}>
                    <Path
                      d={STITCH_PATH}
                      fill={rowColors.at(rowIndex)}
                      stroke="black"
                      strokeOpacity={0.14}
                      strokeWidth={0.5}
                    />
                    <Path
                      d={HIGHLIGHT_PATH}
                      fill="none"
                      stroke="white"
                      strokeOpacity={0.13}
                      strokeWidth={1.3}
                      strokeLinecap="round"
                    />
                  </G>
                ))}
              </G>
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  swatch: {overflow: 'hidden'},
});
