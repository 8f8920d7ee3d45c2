import clamp from 'lodash/clamp';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Yarn} from '../lib/domain/diary';
import {Photo} from './Photo';
import {YarnSwatch} from './YarnSwatch';

interface ProjectCoverProps {
  photoId: string | null | undefined;
  yarns: Pick<Yarn, 'colorFamily' | 'colorHex'>[];
  displayWidth: number;
  style: StyleProp<ViewStyle>;
}

const UNDYED_YARN = {colorFamily: 'white', colorHex: '#DCCFB8'} as const;

/** The cover photo, or a knit swatch in the first yarn's color. */
export const ProjectCover = ({
  photoId,
  yarns,
  displayWidth,
  style,
}: ProjectCoverProps) => {
  if (photoId) {
    return (
      <Photo photoId={photoId} displayWidth={displayWidth} style={style} />
    );
  }

  const {colorFamily, colorHex} = yarns[0] ?? UNDYED_YARN;
  // A multiple of 4 keeps the pattern's height whole, so no seams show between its tiles.
  const stitchWidth = 4 * clamp(Math.round(displayWidth / 36), 2, 8);
  return (
    <YarnSwatch
      colorFamily={colorFamily}
      colorHex={colorHex}
      stitchWidth={stitchWidth}
      style={style}
    />
  );
};
