import countBy from 'lodash/countBy';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipGroup';
import type {ProjectStatus} from '../../lib/api/generated';
import {type Project, PROJECT_STATUSES} from '../../lib/domain/diary';

interface StatusFilterProps {
  projects: Project[];
  /** Null selects all statuses. */
  selectedStatus: ProjectStatus | null;
  onChange: (status: ProjectStatus | null) => void;
}

export const StatusFilter = ({
  projects,
  selectedStatus,
  onChange,
}: StatusFilterProps) => {
  const {t} = useTranslation();
  const countByStatus = countBy(projects, 'status');

  return (
    <ChipScroller>
      {[null, ...PROJECT_STATUSES].map(status => (
        <Chip
          key={status}
          role="radio"
          label={t('works.filter', {
            name: status
              ? t(`knitting.status.${status}`)
              : t('works.allStatuses'),
            total: status ? (countByStatus[status] ?? 0) : projects.length,
          })}
          isSelected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroller>
  );
};
