import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {type CalendarDate, getToday} from '../../../lib/domain/dates';
import type {ProjectStep} from '../../../lib/domain/diaryCalendar';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {useSheet} from '../../../lib/hooks/useSheet';
import {spacing} from '../../../styles/tokens';
import {ProjectPickerSheet} from '../../works/ProjectPickerSheet';
import {DayStepRow} from './DayStepRow';

interface DayStepsProps {
  date: CalendarDate;
  daySteps: ProjectStep[];
}

export const DaySteps = ({date, daySteps}: DayStepsProps) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const projectSheet = useSheet();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="cardTitle">
        {formatDate(date, 'longWeekdayDayMonth')}
      </AppText>
      {daySteps.length > 0 ? (
        <ListCard>
          {daySteps.map(({project, step}) => (
            <DayStepRow key={step.id} project={project} step={step} />
          ))}
        </ListCard>
      ) : (
        <AppText color="textMuted">{t('diaryTools.calendar.emptyDay')}</AppText>
      )}
      {date <= getToday() && (
        <Button
          label={t('diaryTools.calendar.addStep')}
          icon={faPlus}
          variant="secondary"
          onPress={projectSheet.open}
        />
      )}
      <ProjectPickerSheet
        controller={projectSheet}
        onSelect={projectId =>
          navigation.navigate('StepEditor', {projectId, date})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.medium},
});
