import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {CalendarDate} from '../../../lib/domain/dates';
import type {CountedDay} from '../../../lib/domain/rowCounter';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import type {PayloadSheetController} from '../../../lib/hooks/useSheet';
import {logCountedDays} from '../../../lib/services/rowCounter';

interface CountedDaysSheetProps {
  controller: PayloadSheetController<CountedDay[]>;
  projectId: string;
}

/** Logs rows that were counted on several dates: one date in the Step editor, or all dates at once. */
export const CountedDaysSheet = ({
  controller,
  projectId,
}: CountedDaysSheetProps) => {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const navigation = useNavigation();
  const saveWrite = useDiaryWrite();
  // A ref is current before the next render, so a double tap logs each date once.
  const isSavingRef = useRef(false);

  const openStepEditor = (date: CalendarDate) =>
    controller.close(() =>
      navigation.navigate('StepEditor', {projectId, date}),
    );

  // The sheet covers the counter until the steps are stored, so no tap can overlap the write.
  const handleLogAll = async () => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    await saveWrite(logCountedDays(projectId));
    isSavingRef.current = false;
    controller.close();
  };

  return (
    <Sheet
      controller={controller}
      title={t('diaryTools.countedDays.title')}
      footer={
        <Button
          label={t('diaryTools.countedDays.logAll')}
          onPress={handleLogAll}
        />
      }>
      <AppText color="textMuted">{t('diaryTools.countedDays.message')}</AppText>
      <ListCard>
        {controller.payload?.map(({date, rowCount}) => (
          <ListRow
            key={date}
            title={formatDay(date)}
            value={t('knitting.rowCount', {count: rowCount})}
            onPress={() => openStepEditor(date)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
};
