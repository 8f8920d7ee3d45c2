import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import type {Step} from '../../../lib/domain/diary';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {joinDetails} from '../../../lib/i18n/formatters';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {radii, sizes, spacing} from '../../../styles/tokens';
import {StepPhotos, type StepPhotosProps} from './StepPhotos';

export interface TimelineStepProps extends Omit<
  StepPhotosProps,
  'photoIds' | 'width'
> {
  step: Step;
  /** The project's progress after this step. */
  percent: number | null;
  isBeforeRestart: boolean;
  /** The oldest step has no line below its dot. */
  isOldest: boolean;
  /** Controls at the end of the date line. */
  actions?: ReactNode;
}

const DOT_SIZE = 14;
const DOT_OFFSET = (sizes.touchTarget - DOT_SIZE) / 2;
const GUTTER_GAP = 18;
// The Svg clips the line. On Android, a length of "100%" keeps its old value in a recycled row.
const MAX_LINE_LENGTH = 4000;

const ConnectorLine = () => {
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.line}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          y1={5}
          x2="50%"
          y2={MAX_LINE_LENGTH}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="5 6"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export const TimelineStep = memo(
  ({
    step,
    percent,
    isBeforeRestart,
    isOldest,
    actions,
    ...photoProps
  }: TimelineStepProps) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {formatDay} = useFormatters();
    const contentWidth = useColumnWidth() - DOT_SIZE - GUTTER_GAP;

    const progressText = joinDetails([
      step.rowsAdded ? t('knitting.rowsAdded', {count: step.rowsAdded}) : null,
      percent !== null && t('common.percent', {percent}),
    ]);

    return (
      <View style={styles.step}>
        <View style={styles.gutter}>
          <View style={styles.dot} />
          {!isOldest && <ConnectorLine />}
        </View>
        <View style={styles.content}>
          <View style={styles.dateLine}>
            <View style={styles.summary}>
              <AppText variant="bodyStrong">{formatDay(step.date)}</AppText>
              {progressText ? <Badge label={progressText} /> : null}
              {isBeforeRestart && (
                <AppText variant="caption" color="textMuted">
                  {t('works.step.beforeRestart')}
                </AppText>
              )}
            </View>
            {actions}
          </View>
          {step.note ? (
            <AppText selectable style={styles.note}>
              {step.note}
            </AppText>
          ) : null}
          <StepPhotos
            photoIds={step.photoIds}
            width={contentWidth}
            {...photoProps}
          />
        </View>
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  step: {
    flexDirection: 'row',
    gap: GUTTER_GAP,
    paddingHorizontal: sizes.screenMargin,
  },
  // The gutter is shifted down, so its line starts at this dot and ends at the next one.
  gutter: {top: DOT_OFFSET, width: DOT_SIZE},
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  line: {flex: 1, marginBottom: spacing.tiny},
  content: {flex: 1, paddingBottom: spacing.medium},
  dateLine: {flexDirection: 'row', alignItems: 'center'},
  // The padding keeps the date level with the dot when the summary wraps.
  summary: {
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  note: {marginBottom: spacing.small},
}));
