import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {StatRow} from '../../../components/StatRow';
import type {ReportTotals} from '../../../lib/api/generated';

interface ReportStatsProps {
  totals: ReportTotals;
}

const STAT_NAMES = ['stepsLogged', 'rowsKnitted', 'projectsFinished'] as const;

export const ReportStats = ({totals}: ReportStatsProps) => {
  const {t} = useTranslation();
  const stats = STAT_NAMES.map(name => ({
    label: t(`reports.stats.${name}`),
    value: totals[name],
  }));

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
};
