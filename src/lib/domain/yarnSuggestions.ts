import uniqBy from 'lodash/uniqBy';

import type {Project, Yarn} from './diary';
import {isTextMatch} from './textSearch';

interface YarnSuggestions {
  brands: string[];
  yarns: Yarn[];
}

const MAX_BRAND_COUNT = 3;
const MAX_YARN_COUNT = 10;

/** Suggests the brands and yarns of `projects` that match `typedBrand`, in the order of `projects`. */
export const getYarnSuggestions = (
  projects: Project[],
  typedBrand: string,
): YarnSuggestions => {
  const earlierYarns = uniqBy(
    projects.flatMap(project => project.yarns),
    yarn =>
      [yarn.brand, yarn.line, yarn.colorName ?? yarn.colorFamily]
        .join('\n')
        .toLowerCase(),
  );
  const yarns = earlierYarns.filter(yarn =>
    isTextMatch([yarn.brand, yarn.line], typedBrand),
  );
  const brands = uniqBy(
    yarns.map(yarn => yarn.brand),
    brand => brand.toLowerCase(),
  );
  const brandCompletions = typedBrand.trim()
    ? brands.filter(brand => brand !== typedBrand)
    : [];

  return {
    brands: brandCompletions.slice(0, MAX_BRAND_COUNT),
    yarns: yarns.slice(0, MAX_YARN_COUNT),
  };
};
