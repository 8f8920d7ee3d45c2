import {useWindowDimensions} from 'react-native';

import {useStoredValue} from '../../../lib/hooks/useStoredValue';

export const SCALE_BY_TEXT_SIZE = {
  small: 0.9,
  medium: 1,
  large: 1.18,
  extraLarge: 1.4,
};

export type TextSize = keyof typeof SCALE_BY_TEXT_SIZE;

const MAX_SYSTEM_FONT_SCALE = 2;

/** The reader's stored text size. `textScale` combines it with the system's font scale. */
export const useTextSize = () => {
  const {fontScale} = useWindowDimensions();
  const [storedSize, setTextSize] = useStoredValue<TextSize>('articleTextSize');
  const textSize = storedSize ?? 'medium';
  const textScale =
    SCALE_BY_TEXT_SIZE[textSize] * Math.min(fontScale, MAX_SYSTEM_FONT_SCALE);

  return {textSize, textScale, setTextSize};
};
