import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {ReportResponse} from '../../../lib/api/generated';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {spacing} from '../../../styles/tokens';
import {CharacterRow} from './CharacterRow';
import {useReportTexts} from './useReportTexts';

interface ReportHistoryItemProps {
  report: ReportResponse;
  /** The item above this one. A change of month starts a section. */
  newerReport: ReportResponse | undefined;
}

export const ReportHistoryItem = ({
  report,
  newerReport,
}: ReportHistoryItemProps) => {
  const {formatDate} = useFormatters();
  const {formatTotals, formatWeekRange} = useReportTexts();
  const navigation = useNavigation();
  const {weekStart} = report;

  const month = formatDate(weekStart, 'monthYear');
  const startsMonth =
    !newerReport || formatDate(newerReport.weekStart, 'monthYear') !== month;

  return (
    <View style={styles.item}>
      {startsMonth && (
        <AppText role="heading" variant="sectionTitle" style={styles.month}>
          {month}
        </AppText>
      )}
      <AppPressable onPress={() => navigation.navigate('Report', {weekStart})}>
        <Card>
          <CharacterRow
            character={report}
            caption={formatWeekRange(weekStart)}
            detail={formatTotals(report)}
            hasChevron
          />
        </Card>
      </AppPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  item: {gap: spacing.small, paddingBottom: spacing.small},
  month: {paddingTop: spacing.medium},
});
