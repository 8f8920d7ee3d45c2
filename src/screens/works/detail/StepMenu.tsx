import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {MenuSheet} from '../../../components/MenuSheet';
import type {Step} from '../../../lib/domain/diary';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {
  type PayloadSheetController,
  useSheet,
} from '../../../lib/hooks/useSheet';
import {deleteStep} from '../../../lib/services/diaryWrites';

interface StepMenuProps {
  controller: PayloadSheetController<Step>;
}

export const StepMenu = ({controller}: StepMenuProps) => {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const navigation = useNavigation();
  const saveWrite = useDiaryWrite();
  const deleteSheet = useSheet<Step>();
  const step = controller.payload ?? deleteSheet.payload;
  if (!step) {
    return null;
  }

  return (
    <>
      <MenuSheet
        controller={controller}
        title={formatDay(step.date)}
        items={[
          {
            title: t('works.step.edit'),
            icon: faPen,
            onPress: () =>
              navigation.navigate('StepEditor', {
                projectId: step.projectId,
                stepId: step.id,
              }),
          },
          {
            title: t('works.deleteStep.action'),
            icon: faTrash,
            isDestructive: true,
            onPress: () => deleteSheet.open(step),
          },
        ]}
      />
      <ConfirmSheet
        controller={deleteSheet}
        title={t('works.deleteStep.title')}
        message={t('works.deleteStep.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => saveWrite(deleteStep(step))}
      />
    </>
  );
};
