import type {ColorFamily} from '../../lib/api/generated';
import type {FeedParams} from '../../navigation/types';

// The window of `GET /explore`. With it, the Feed holds the projects that a trend counted.
const TREND_WINDOW_DAYS = 30;

export const buildBrandFilter = (brand: string): FeedParams => ({
  brand,
  activeWithinDays: TREND_WINDOW_DAYS,
});

export const buildColorFilter = (color: ColorFamily): FeedParams => ({
  color,
  activeWithinDays: TREND_WINDOW_DAYS,
});
