import {parseISO} from 'date-fns/parseISO';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {ProjectCover} from '../../../components/ProjectCover';
import {type CalendarDate, getToday} from '../../../lib/domain/dates';
import {
  getFeaturedStep,
  type ProjectStep,
} from '../../../lib/domain/diaryCalendar';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../../styles/theme';
import {radii, sizes, spacing} from '../../../styles/tokens';

interface DayCellProps {
  date: CalendarDate;
  daySteps: ProjectStep[];
  isSelected: boolean;
  onPress: () => void;
}

export const DAYS_PER_WEEK = 7;

const RING_WIDTH = 2;
const RING_GAP = 1;

/** On a narrow screen, the grid extends into the screen margin to keep full-size touch targets. */
export const useDayCellSize = (): number =>
  Math.max(sizes.touchTarget, useColumnWidth(DAYS_PER_WEEK));

export const DayCell = ({
  date,
  daySteps,
  isSelected,
  onPress,
}: DayCellProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const size = useDayCellSize();
  const today = getToday();
  const featured = getFeaturedStep(daySteps);
  const label = compact([
    formatDate(date, 'longWeekdayDayMonth'),
    date === today && t('common.today'),
    featured && t('knitting.stepCount', {count: daySteps.length}),
  ]).join(', ');

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={date > today && !featured}
      onPress={() => onPress()}
      style={[
        styles.ring,
        isSelected && styles.selectedRing,
        {width: size, height: size},
      ]}>
      <View style={[styles.tile, date === today && styles.todayTile]}>
        {featured && (
          <ProjectCover
            photoId={featured.step.photoIds[0]}
            yarns={featured.project.yarns}
            displayWidth={size}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={featured && styles.numberBadge}>
          <AppText
            variant={featured ? 'badge' : 'control'}
            color={featured ? 'onScrim' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.3}>
            {parseISO(date).getDate()}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: RING_GAP,
    borderRadius: radii.field + RING_GAP + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.primary},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  todayTile: {backgroundColor: colors.primaryContainer},
  // The scrim gives the number a contrast above 4.5, even on a white photo.
  numberBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 20,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 1,
    borderTopLeftRadius: spacing.small,
    backgroundColor: colors.scrim,
  },
}));
