import type {ComponentProps} from 'react';

import {ProjectCover} from '../../components/ProjectCover';

type ArticleCoverProps = Omit<ComponentProps<typeof ProjectCover>, 'yarns'>;

export const HERO_COVER_ASPECT_RATIO = 1.35;
export const LEAD_COVER_ASPECT_RATIO = 1.6;
export const THUMBNAIL_SIZE = 92;

/** The cover photo, or an undyed swatch for a draft that has none yet. */
export const ArticleCover = (props: ArticleCoverProps) => (
  <ProjectCover yarns={[]} {...props} />
);
