import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppRefreshControl} from '../../../components/AppRefreshControl';
import {AppText} from '../../../components/AppText';
import type {HeroButtonVariant} from '../../../components/HeroHeader';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import type {DiaryEntry, Step} from '../../../lib/domain/diary';
import {useSheet} from '../../../lib/hooks/useSheet';
import {sizes, spacing} from '../../../styles/tokens';
import {SyncBanners} from '../SyncBanners';
import {useDiaryRefresh} from '../useDiaryRefresh';
import {OwnProjectOverview} from './OwnProjectOverview';
import {OwnTimelineStep} from './OwnTimelineStep';
import {ProjectActionBar} from './ProjectActionBar';
import {ProjectMenu} from './ProjectMenu';
import {ProjectTimeline} from './ProjectTimeline';
import {StepMenu} from './StepMenu';

interface OwnProjectDetailProps {
  entry: DiaryEntry;
}

export const OwnProjectDetail = ({entry}: OwnProjectDetailProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refresh = useDiaryRefresh();
  const projectMenu = useSheet();
  const stepMenu = useSheet<Step>();
  const {project, steps} = entry;
  const projectId = project.id;

  const renderHeaderActions = (variant: HeroButtonVariant) => (
    <>
      <IconButton
        icon={faPen}
        iconSize={16}
        variant={variant}
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProjectEditor', {projectId})}
      />
      <IconButton
        icon={faEllipsis}
        variant={variant}
        label={t('works.detail.options')}
        onPress={projectMenu.open}
      />
    </>
  );

  const emptyTimeline = (
    <AppText color="textMuted" style={styles.emptyTimeline}>
      {t(
        project.stepCount === 0
          ? 'works.detail.noSteps'
          : 'works.detail.stepsNotLoaded',
      )}
    </AppText>
  );

  return (
    <Screen isFullBleed>
      <ProjectTimeline
        project={project}
        steps={steps}
        renderHeaderActions={renderHeaderActions}
        renderStep={stepProps => (
          <OwnTimelineStep {...stepProps} onMenuPress={stepMenu.open} />
        )}
        ListEmptyComponent={emptyTimeline}
        refreshControl={
          <AppRefreshControl {...refresh} progressViewOffset={insets.top} />
        }>
        <OwnProjectOverview entry={entry} />
      </ProjectTimeline>
      <SyncBanners />
      <ProjectActionBar project={project} />
      <ProjectMenu controller={projectMenu} entry={entry} />
      <StepMenu controller={stepMenu} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyTimeline: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.tiny,
  },
});
