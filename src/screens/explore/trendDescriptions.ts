// The text equivalents that screen readers announce for ranks, arrows, lines and swatches.
import type {TFunction} from 'i18next';
import compact from 'lodash/compact';

import type {
  BrandTrend,
  ColorTrend,
  PopularProject,
} from '../../lib/api/generated';

export type Movement = Pick<BrandTrend, 'rankChange' | 'isNew'>;

export const hasMovement = ({rankChange, isNew}: Movement): boolean =>
  isNew || rankChange !== null;

const joinSentences = (parts: (string | false | null)[]): string =>
  compact(parts).join('. ');

export const formatShare = (t: TFunction, share: number): string => {
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0
    ? t('explore.colors.underOnePercent')
    : t('common.percent', {percent});
};

const describeMovement = (
  t: TFunction,
  {rankChange, isNew}: Movement,
): string | null => {
  if (rankChange === null) {
    return isNew ? t('explore.movement.newDescription') : null;
  }
  if (rankChange === 0) {
    return t('explore.movement.unchanged');
  }
  return t(rankChange > 0 ? 'explore.movement.up' : 'explore.movement.down', {
    count: Math.abs(rankChange),
  });
};

export const describeProject = (
  t: TFunction,
  project: PopularProject,
  rank: number,
): string =>
  joinSentences([
    t('explore.rank', {rank}),
    project.title,
    project.owner.nickname,
    t('knitting.likeCount', {count: project.recentLikeCount}),
  ]);

export const describeBrand = (t: TFunction, brand: BrandTrend): string =>
  joinSentences([
    t('explore.rank', {rank: brand.rank}),
    brand.name,
    t('knitting.projectCount', {count: brand.projectCount}),
    describeMovement(t, brand),
    brand.history.length > 0 &&
      t('explore.brands.history', {
        counts: brand.history.map(point => point.projectCount).join(', '),
      }),
  ]);

export const describeColor = (t: TFunction, color: ColorTrend): string =>
  joinSentences([
    color.projectCount > 0 && t('explore.rank', {rank: color.rank}),
    t(`knitting.colorFamily.${color.family}`),
    formatShare(t, color.share),
    t('knitting.projectCount', {count: color.projectCount}),
    describeMovement(t, color),
  ]);
