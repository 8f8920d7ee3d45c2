import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCalendarWeek} from '@fortawesome/free-solid-svg-icons/faCalendarWeek';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {IconTile, TILE_STYLE} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {OfflineCopyBanner} from '../../../components/OfflineCopyBanner';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {YarnSwatch} from '../../../components/YarnSwatch';
import type {ReportDetail} from '../../../lib/api/generated';
import {getPreviousWeekStart} from '../../../lib/domain/reportWeeks';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {usePushScreen} from '../../../navigation/usePushScreen';
import {createThemedStyles} from '../../../styles/theme';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {NotificationInvitation} from './NotificationInvitation';
import {ReportHero} from './ReportHero';
import {ReportStats} from './ReportStats';
import {RowsByDayCard} from './RowsByDayCard';
import {ShareReportSheet} from './ShareReportSheet';
import {useReportTexts} from './useReportTexts';
import {WeekPhotos} from './WeekPhotos';

interface ReportContentProps {
  report: ReportDetail;
  /** Set when `report` is an offline copy. */
  savedAt: string | undefined;
  onRetry: () => void;
}

// The tint extends this far above the content, so that an iOS bounce reveals no gap under the header.
const OVERSCROLL_HEIGHT = 600;

export const ReportContent = ({
  report,
  savedAt,
  onRetry,
}: ReportContentProps) => {
  const {t} = useTranslation();
  const {formatTotals, formatWeekRange} = useReportTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pushScreen = usePushScreen();
  const openTab = useOpenTab();
  const shareSheet = useSheet();
  const [isScrolled, setIsScrolled] = useState(false);
  const {weekStart, topColorFamily, previousWeek, photos} = report;

  const openPreviousWeek = () =>
    pushScreen('Report', {weekStart: getPreviousWeekStart(weekStart)});

  return (
    <Screen isFullBleed>
      <View
        style={[
          styles.header,
          isScrolled && styles.scrolledHeader,
          {paddingTop: insets.top},
        ]}>
        <NavigationHeader
          title={formatWeekRange(weekStart)}
          actions={
            <IconButton
              icon={faArrowUpFromBracket}
              label={t('reports.share.open')}
              onPress={shareSheet.open}
            />
          }
        />
      </View>
      <ScreenScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > 0)
        }>
        <View style={styles.hero}>
          <ReportHero
            report={report}
            caption={t('reports.characterIntro')}
            characterSize={224}
          />
        </View>
        {savedAt && <OfflineCopyBanner savedAt={savedAt} onRetry={onRetry} />}
        <ReportStats totals={report} />
        <RowsByDayCard report={report} />
        {(topColorFamily || previousWeek) && (
          <ListCard>
            {topColorFamily && (
              <ListRow
                leading={
                  <YarnSwatch colorFamily={topColorFamily} style={TILE_STYLE} />
                }
                title={t(`knitting.colorFamily.${topColorFamily}`)}
                subtitle={t('reports.topColor')}
              />
            )}
            {previousWeek && (
              <ListRow
                leading={<IconTile icon={faCalendarWeek} />}
                title={t('reports.previousWeek')}
                subtitle={formatTotals(previousWeek)}
                onPress={openPreviousWeek}
              />
            )}
          </ListCard>
        )}
        <NotificationInvitation />
        {report.characterKey === 'sleepy_sheep' && (
          <Button
            label={t('reports.openWorks')}
            variant="secondary"
            onPress={() => openTab({screen: 'Works'})}
          />
        )}
        {photos.length > 0 && <WeekPhotos photos={photos} />}
      </ScreenScrollView>
      <ShareReportSheet controller={shareSheet} report={report} />
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceTinted,
    backgroundColor: colors.surfaceTinted,
  },
  scrolledHeader: {borderBottomColor: colors.border},
  content: {gap: spacing.medium, paddingTop: 0},
  hero: {
    marginTop: -OVERSCROLL_HEIGHT,
    marginHorizontal: -sizes.screenMargin,
    marginBottom: spacing.tiny,
    padding: 20,
    paddingTop: OVERSCROLL_HEIGHT,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surfaceTinted,
  },
}));
