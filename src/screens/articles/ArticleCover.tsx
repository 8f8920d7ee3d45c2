import type {ComponentProps} from 'react';

import {ProjectCover} from '../../components/ProjectCover';

type ArticleCoverProps = Omit<ComponentProps<typeof ProjectCover>, 'yarns'>;

/** The cover photo, or an undyed swatch for a draft that has none yet. */
export const ArticleCover = (props: ArticleCoverProps) => (
  <ProjectCover yarns={[]} {...props} />
);
