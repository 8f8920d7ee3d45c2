import {convertLabToLch, convertRgbToOklab, parseHex} from 'culori/fn';

import type {ColorFamily} from '../api/generated';

export const COLOR_FAMILIES: ColorFamily[] = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'brown',
  'grey',
  'black',
  'white',
  'multi',
];

interface OklchColor {
  lightness: number;
  chroma: number;
  hue: number;
}

const getNeutralFamily = ({
  lightness,
  chroma,
  hue,
}: OklchColor): ColorFamily | null => {
  if (lightness < 0.3 && chroma < 0.022) {
    return 'black';
  }
  if (chroma < 0.02) {
    return lightness >= 0.88 ? 'white' : 'grey';
  }
  const isUndyedWool =
    lightness >= 0.92 && chroma < 0.035 && hue >= 60 && hue < 111;
  return isUndyedWool ? 'white' : null;
};

/** Classifies hues from 16 to 111 degrees, where dark or dull colors read as brown. */
const getWarmFamily = ({lightness, chroma, hue}: OklchColor): ColorFamily => {
  if (hue < 30) {
    if (lightness >= 0.68) {
      return 'pink';
    }
    return chroma < 0.082 ? 'brown' : 'red';
  }
  if (hue < 72) {
    const isDull = chroma < 0.068 || (lightness < 0.69 && chroma < 0.124);
    return isDull ? 'brown' : 'orange';
  }
  if (lightness >= 0.73) {
    return 'yellow';
  }
  return hue < 93 ? 'brown' : 'green';
};

const getChromaticFamily = (color: OklchColor): ColorFamily => {
  const {lightness, hue} = color;
  if (hue >= 339 || hue < 16) {
    if (lightness >= 0.44) {
      return 'pink';
    }
    return hue >= 339 && hue < 357 ? 'purple' : 'red';
  }
  if (hue < 111) {
    return getWarmFamily(color);
  }
  if (hue < 185) {
    return 'green';
  }
  return hue < 290 ? 'blue' : 'purple';
};

export const getColorFamily = (hex: string): ColorFamily => {
  const rgb = parseHex(hex);
  if (!rgb) {
    throw new Error(`hex must have the form #RRGGBB, got ${hex}`);
  }
  const {l, c, h} = convertLabToLch(convertRgbToOklab(rgb), 'oklch');
  const color = {lightness: l, chroma: c, hue: h ?? 0};
  return getNeutralFamily(color) ?? getChromaticFamily(color);
};
