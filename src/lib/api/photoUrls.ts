import type {PhotoWidth} from './generated';

export type PhotoVariant = PhotoWidth | 'full';

const VARIANT_WIDTHS: PhotoWidth[] = [320, 540, 720, 1440];

/** The variant of project covers that is prefetched for offline use. */
export const COVER_VARIANT: PhotoWidth = 540;

/** Returns the smallest variant that fills `pixelWidth`, then the smaller ones in descending order. */
export const listVariantsForWidth = (pixelWidth: number): PhotoVariant[] => [
  VARIANT_WIDTHS.find(width => width >= pixelWidth) ?? 'full',
  ...VARIANT_WIDTHS.filter(width => width < pixelWidth).reverse(),
];

export const buildPhotoUrl = (
  apiUrl: string,
  photoId: string,
  variant: PhotoVariant,
): string => {
  const query = variant === 'full' ? '' : `?width=${variant}`;
  return `${apiUrl}/photos/${photoId}${query}`;
};
