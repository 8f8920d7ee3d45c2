import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProjectCover} from '../../components/ProjectCover';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {ColorFamily, RisingColor} from '../../lib/api/generated';
import {useColumnWidth} from '../../lib/hooks/useColumnWidth';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';

interface RisingColorCardProps {
  risingColor: RisingColor;
  onSelect: (family: ColorFamily) => void;
}

export const RisingColorCard = ({
  risingColor: {family, projectCount, previousProjectCount, projects},
  onSelect,
}: RisingColorCardProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const cardWidth = useColumnWidth();

  return (
    <View style={styles.card}>
      <AppPressable onPress={() => onSelect(family)} style={styles.header}>
        <YarnSwatch colorFamily={family} style={styles.swatch} />
        <View style={styles.column}>
          <View style={styles.label}>
            <Icon icon={faArrowTrendUp} size={13} color="accent" />
            <AppText variant="label" color="accent" style={styles.column}>
              {t('explore.rising.label')}
            </AppText>
          </View>
          <AppText variant="cardTitle">
            {t('explore.rising.title', {
              color: t(`knitting.colorFamily.${family}`),
            })}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('explore.rising.detail', {
              count: projectCount,
              previousCount: previousProjectCount,
            })}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={13} color="textMuted" />
      </AppPressable>
      {projects.length > 0 && (
        <View style={styles.photos}>
          {projects.map(project => (
            <AppPressable
              key={project.id}
              aria-label={project.title}
              onPress={() =>
                navigation.navigate('ProjectDetail', {projectId: project.id})
              }
              style={styles.column}>
              <ProjectCover
                photoId={project.photoIds[0]}
                yarns={project.yarns}
                displayWidth={cardWidth / projects.length}
                style={styles.photo}
              />
            </AppPressable>
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceTinted,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  swatch: {width: 56, height: 56, borderRadius: radii.pill},
  column: {flex: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  photos: {flexDirection: 'row', gap: spacing.small},
  photo: {height: 112, borderRadius: radii.field},
}));
