import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {ProjectCover} from '../../../components/ProjectCover';
import type {ProjectStep} from '../../../lib/domain/diaryCalendar';
import {useAppSelector} from '../../../lib/hooks/store';
import {joinDetails} from '../../../lib/i18n/formatters';
import {selectIsRecordPending} from '../../../lib/store/diarySelectors';
import {radii, spacing} from '../../../styles/tokens';
import {WaitingMark} from '../../works/detail/WaitingMark';

const THUMBNAIL_SIZE = 56;

export const DayStepRow = ({project, step}: ProjectStep) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPending = useAppSelector(state =>
    selectIsRecordPending(state, step.id),
  );

  const title = joinDetails([
    project.title,
    step.rowsAdded ? t('knitting.rowsAdded', {count: step.rowsAdded}) : null,
    step.progressAfter !== null &&
      t('common.percent', {percent: step.progressAfter}),
  ]);

  return (
    <AppPressable
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }
      style={styles.row}>
      <ProjectCover
        photoId={step.photoIds[0]}
        yarns={project.yarns}
        displayWidth={THUMBNAIL_SIZE}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {step.note ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {step.note}
          </AppText>
        ) : null}
        {isPending && <WaitingMark />}
      </View>
      <Icon icon={faChevronRight} size={13} color="textMuted" />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.field,
  },
  texts: {flex: 1},
});
