import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card, ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import type {ColorFamily, ExploreResponse} from '../../lib/api/generated';
import {useOpenTab} from '../../navigation/useOpenTab';
import {sizes, spacing} from '../../styles/tokens';
import {BrandRow} from './BrandRow';
import {ColorGrid} from './ColorGrid';
import {ProjectCarousel} from './ProjectCarousel';
import {RisingColorCard} from './RisingColorCard';
import {hasMovement} from './trendDescriptions';
import {buildBrandFilter, buildColorFilter} from './trendFilters';
import {useOpenTrend} from './useOpenTrend';

interface SectionProps {
  trends: ExploreResponse;
}

const TOP_PROJECT_COUNT = 20;

const ProjectSection = ({trends: {projects}}: SectionProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();

  const hasProjects = projects.length > 0;
  const listAction = {
    label: t(
      projects.length === TOP_PROJECT_COUNT
        ? 'explore.projects.showTop20'
        : 'explore.projects.showAll',
    ),
    onPress: () => navigation.navigate('PopularProjects'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('explore.projects.title')}
        action={hasProjects ? listAction : undefined}
      />
      {hasProjects ? (
        <ProjectCarousel projects={projects} />
      ) : (
        <Card>
          <ListRow
            leading={<IconTile icon={faHeart} />}
            title={t('explore.projects.empty.title')}
            subtitle={t('explore.projects.empty.message')}
            onPress={() => openTab({screen: 'Feed', params: {}})}
          />
        </Card>
      )}
    </View>
  );
};

const BrandSection = ({trends: {brands}}: SectionProps) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const openTrend = useOpenTrend();
  const hasComparison = brands.some(hasMovement);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('explore.brands.title')}
        detail={hasComparison ? t('explore.weeklyChange') : undefined}
      />
      <ListCard>
        {brands.map(brand => (
          <BrandRow
            key={brand.name}
            brand={brand}
            onPress={() => openTrend(buildBrandFilter(brand.name))}
          />
        ))}
        {brands.length === 0 && (
          <ListRow
            leading={<IconTile icon={faTag} />}
            title={t('explore.brands.empty.title')}
            subtitle={t('explore.brands.empty.message')}
            onPress={() => openTab({screen: 'Works'})}
          />
        )}
      </ListCard>
      {brands.length > 0 && !hasComparison && (
        <AppText variant="caption" color="textMuted">
          {t('explore.noHistory')}
        </AppText>
      )}
    </View>
  );
};

const ColorSection = ({trends: {colors, risingColor}}: SectionProps) => {
  const {t} = useTranslation();
  const openTrend = useOpenTrend();

  const openFeed = (family: ColorFamily) => openTrend(buildColorFilter(family));

  return (
    <View style={styles.section}>
      <SectionHeader title={t('explore.colors.title')} />
      {risingColor && (
        <RisingColorCard risingColor={risingColor} onSelect={openFeed} />
      )}
      <ColorGrid colors={colors} onSelect={openFeed} />
    </View>
  );
};

export const TrendSections = ({trends}: SectionProps) => (
  <View style={styles.sections}>
    <ProjectSection trends={trends} />
    <BrandSection trends={trends} />
    <ColorSection trends={trends} />
  </View>
);

const styles = StyleSheet.create({
  sections: {
    gap: spacing.xlarge,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.medium,
    paddingBottom: spacing.xlarge,
  },
  section: {gap: spacing.medium},
});
