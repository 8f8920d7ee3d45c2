import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {radii, spacing} from '../../../styles/tokens';
import {RetryCard} from '../RetryCard';
import {NotificationInvitation} from './NotificationInvitation';
import {ReportTeaser, TEASER_HEIGHT} from './ReportTeaser';
import {useReportHistory} from './useReportHistory';
import {useFirstReportText, useReportTexts} from './useReportTexts';

const SAMPLE_CHARACTER = {
  characterKey: 'steady_bear',
  topColorFamily: 'green',
} as const;

const FirstReportTeaser = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const firstReportText = useFirstReportText();

  return (
    <ReportTeaser
      caption={t('reports.title')}
      title={t('reports.first.cardTitle')}
      message={firstReportText}
      actionLabel={t('reports.first.learnMore')}
      character={SAMPLE_CHARACTER}
      onPress={() => navigation.navigate('ReportHistory')}
    />
  );
};

export const LatestReportCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTotals, formatWeekRange} = useReportTexts();
  const {query, reports, hasFailed} = useReportHistory();

  if (hasFailed) {
    return (
      <RetryCard title={t('reports.card.loadFailed')} onRetry={query.refetch} />
    );
  }
  if (!reports) {
    return (
      <Skeleton>
        <SkeletonBlock height={TEASER_HEIGHT} radius={radii.photo} />
      </Skeleton>
    );
  }

  const [report] = reports;
  return (
    <View style={styles.container}>
      {report ? (
        <ReportTeaser
          caption={t('reports.card.week', {
            weekRange: formatWeekRange(report.weekStart),
          })}
          title={t(`reports.character.${report.characterKey}`)}
          message={formatTotals(report)}
          actionLabel={t('reports.card.open')}
          character={report}
          onPress={() =>
            navigation.navigate('Report', {weekStart: report.weekStart})
          }
        />
      ) : (
        <FirstReportTeaser />
      )}
      <NotificationInvitation />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.small},
});
