import {useTranslation} from 'react-i18next';

import type {ProjectStatus} from '../lib/api/generated';
import {Badge, type BadgeProps} from './Badge';

interface StatusChipProps {
  status: ProjectStatus;
}

const STATUS_COLORS: Record<ProjectStatus, Omit<BadgeProps, 'label'>> = {
  planned: {color: 'warning', backgroundColor: 'warningContainer'},
  in_progress: {color: 'primary', backgroundColor: 'primaryContainer'},
  finished: {color: 'success', backgroundColor: 'successContainer'},
  frogged: {color: 'textMuted', backgroundColor: 'surfaceMuted'},
};

export const StatusChip = ({status}: StatusChipProps) => {
  const {t} = useTranslation();

  return (
    <Badge label={t(`knitting.status.${status}`)} {...STATUS_COLORS[status]} />
  );
};
