// Builders of Explore and moderation records, with the neutral defaults of exampleData.ts.
import type {
  BrandTrend,
  ColorTrend,
  ExploreResponse,
  FlaggedProject,
  HiddenProject,
  PopularProject,
} from '../../src/lib/api/generated';
import {COLOR_FAMILIES} from '../../src/lib/domain/colorFamily';
import {buildProjectCard} from './exampleData';

const TREND = {rank: 1, projectCount: 1, rankChange: null, isNew: false};
const MODERATION_TIME = '2026-03-02T10:00:00Z';

export const buildPopularProject = (
  fields: Partial<PopularProject> = {},
): PopularProject => ({
  ...buildProjectCard(),
  recentLikeCount: 1,
  ...fields,
});

export const buildBrandTrend = (
  fields: Partial<BrandTrend> = {},
): BrandTrend => ({
  ...TREND,
  name: 'Harbour Mill',
  history: [],
  ...fields,
});

export const buildColorTrend = (
  fields: Partial<ColorTrend> = {},
): ColorTrend => ({
  ...TREND,
  family: 'blue',
  share: 1,
  ...fields,
});

/** Like the server, appends each family that `colors` omits with a count of 0. */
export const buildTrends = ({
  colors = [],
  ...fields
}: Partial<ExploreResponse> = {}): ExploreResponse => {
  const unusedColors = COLOR_FAMILIES.filter(
    family => !colors.some(color => color.family === family),
  ).map((family, index) =>
    buildColorTrend({
      family,
      rank: colors.length + index + 1,
      projectCount: 0,
      share: 0,
    }),
  );
  return {
    projects: [],
    brands: [],
    colors: [...colors, ...unusedColors],
    risingColor: null,
    ...fields,
  };
};

export const buildFlaggedProject = (
  fields: Partial<FlaggedProject> = {},
): FlaggedProject => ({
  project: buildProjectCard(),
  flagCount: 1,
  lastFlaggedAt: MODERATION_TIME,
  reasons: [{reason: 'spam', flagCount: 1, notes: []}],
  ...fields,
});

export const buildHiddenProject = (
  fields: Partial<HiddenProject> = {},
): HiddenProject => {
  const {id, title, owner} = buildProjectCard();
  return {
    id,
    title,
    ownerNickname: owner.nickname,
    reasons: ['spam'],
    hiddenAt: MODERATION_TIME,
    ...fields,
  };
};
