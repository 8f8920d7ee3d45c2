import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {ProjectCover} from '../../../components/ProjectCover';
import type {ProjectCard} from '../../../lib/api/generated';
import {formatYarnName, joinDetails} from '../../../lib/i18n/formatters';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';

interface SwatchCoverProps {
  project: ProjectCard;
  width: number;
}

const HEIGHT_RATIO = 0.56;

/** The picture of a project without photos: a swatch of its yarn with a sewn-on label. */
export const SwatchCover = ({project, width}: SwatchCoverProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {status, progressPercent: percent, yarns} = project;
  const isInProgress = status === 'in_progress';
  const yarnName = yarns[0] && formatYarnName(yarns[0]);

  return (
    <View style={[styles.cover, {minHeight: width * HEIGHT_RATIO}]}>
      <ProjectCover
        photoId={null}
        yarns={yarns}
        displayWidth={width}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.label}>
        <View style={styles.stitching}>
          <AppText variant="cardTitle" align="center" numberOfLines={2}>
            {project.patternName ?? yarnName ?? t('feed.card.noPhotos')}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {joinDetails([
              t(`knitting.status.${status}`),
              isInProgress && t('common.percent', {percent}),
            ])}
          </AppText>
          {isInProgress && <ProgressBar percent={percent} height={10} />}
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xlarge,
  },
  label: {
    minWidth: '56%',
    maxWidth: '84%',
    padding: 5,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  stitching: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.field - 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlTrack,
  },
}));
