import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ProjectCover} from '../../../components/ProjectCover';
import {useGetFeedQuery} from '../../../lib/api/articlesApi';
import type {ResultCount} from '../../../lib/api/generated';
import {useColumnWidth} from '../../../lib/hooks/useColumnWidth';
import {radii, spacing} from '../../../styles/tokens';

interface RelatedPatternCardProps {
  pattern: string;
  onPress: () => void;
}

const MAX_PROJECT_COUNT = 3;

const describeProjects = (
  t: TFunction,
  count: ResultCount | null | undefined,
): string => {
  if (!count) {
    return t('articles.pattern.search');
  }
  if (count.value === 0) {
    return t('articles.pattern.noProjects');
  }
  return count.isCapped
    ? t('articles.pattern.manyProjects', {minimum: count.value})
    : t('articles.pattern.projects', {count: count.value});
};

/** Shows the Feed's own search results for `pattern`, so its count equals the Feed's. */
export const RelatedPatternCard = ({
  pattern,
  onPress,
}: RelatedPatternCardProps) => {
  const {t} = useTranslation();
  const {currentData: page} = useGetFeedQuery(
    {q: pattern},
    {refetchOnMountOrArgChange: true},
  );
  const projects = page?.items.slice(0, MAX_PROJECT_COUNT) ?? [];
  const coverWidth = useColumnWidth(projects.length || 1);

  return (
    <AppPressable onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          {projects.length === 0 && <IconTile icon={faMagnifyingGlass} />}
          <View style={styles.texts}>
            <AppText variant="cardTitle">{pattern}</AppText>
            <AppText variant="caption" color="textMuted">
              {describeProjects(t, page?.count)}
            </AppText>
          </View>
          <Icon icon={faChevronRight} size={14} />
        </View>
        {projects.length > 0 && (
          <View aria-hidden style={styles.projects}>
            {projects.map(project => (
              <View key={project.id} style={styles.project}>
                <ProjectCover
                  photoId={project.photoIds[0]}
                  yarns={project.yarns}
                  displayWidth={coverWidth}
                  style={styles.cover}
                />
                <AppText variant="badge" color="textMuted" numberOfLines={1}>
                  {project.owner.nickname}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </Card>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.medium, padding: 14},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  texts: {flex: 1},
  projects: {flexDirection: 'row', gap: spacing.small},
  project: {flex: 1, gap: spacing.tiny},
  cover: {height: 116, borderRadius: radii.field},
});
