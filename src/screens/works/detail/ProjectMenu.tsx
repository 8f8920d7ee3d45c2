import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faHashtag} from '@fortawesome/free-solid-svg-icons/faHashtag';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {MenuSheet} from '../../../components/MenuSheet';
import type {DiaryEntry} from '../../../lib/domain/diary';
import {useDiaryWrite} from '../../../lib/hooks/useDiaryWrite';
import {type SheetController, useSheet} from '../../../lib/hooks/useSheet';
import {deleteProjectAndCounter} from '../../../lib/services/rowCounter';

interface ProjectMenuProps {
  controller: SheetController;
  entry: DiaryEntry;
}

export const ProjectMenu = ({
  controller,
  entry: {project, steps},
}: ProjectMenuProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saveWrite = useDiaryWrite();
  const deleteSheet = useSheet();
  const photoIds = steps.flatMap(step => step.photoIds);

  const handleDelete = async () => {
    navigation.goBack();
    await saveWrite(deleteProjectAndCounter(project.id));
  };

  return (
    <>
      <MenuSheet
        controller={controller}
        title={project.title}
        items={[
          {
            title: t('works.editProject'),
            icon: faPen,
            onPress: () =>
              navigation.navigate('ProjectEditor', {projectId: project.id}),
          },
          photoIds.length > 1 && {
            title: t('works.cover.choose'),
            icon: faImage,
            onPress: () =>
              navigation.navigate('PhotoViewer', {
                photoIds,
                coverProjectId: project.id,
              }),
          },
          {
            title: t('works.detail.countRows'),
            icon: faHashtag,
            onPress: () =>
              navigation.navigate('RowCounter', {projectId: project.id}),
          },
          {
            title: t('diaryTools.knitAgain'),
            icon: faClone,
            onPress: () =>
              navigation.navigate('ProjectEditor', {
                templateProjectId: project.id,
              }),
          },
          {
            title: t('works.deleteProject.action'),
            icon: faTrash,
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        controller={deleteSheet}
        title={t('works.deleteProject.title', {title: project.title})}
        message={t('works.deleteProject.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
};
