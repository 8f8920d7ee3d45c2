import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {getToday} from '../../../lib/domain/dates';
import type {DiaryEntry} from '../../../lib/domain/diary';
import {estimateFinishDate} from '../../../lib/domain/finishEstimate';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {spacing} from '../../../styles/tokens';

interface FinishEstimateProps {
  entry: DiaryEntry;
}

export const FinishEstimate = ({
  entry: {project, steps},
}: FinishEstimateProps) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const finishDate = estimateFinishDate(project, steps, getToday());
  if (!finishDate) {
    return null;
  }

  return (
    <AppText variant="caption" color="textMuted" style={styles.estimate}>
      {t('diaryTools.finishEstimate', {date: formatShortDate(finishDate)})}
    </AppText>
  );
};

const styles = StyleSheet.create({
  estimate: {marginTop: -spacing.tiny},
});
