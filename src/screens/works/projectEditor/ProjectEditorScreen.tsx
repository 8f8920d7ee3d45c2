import {useTranslation} from 'react-i18next';

import {EditorScreen} from '../../../components/EditorScreen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import type {RootScreenProps} from '../../../navigation/types';
import {BasicsSection} from './BasicsSection';
import {NeedleSection} from './NeedleSection';
import {PatternSection} from './PatternSection';
import {PrivacySection} from './PrivacySection';
import {ProgressSection} from './ProgressSection';
import {useProjectEditor} from './useProjectEditor';
import {YarnSection} from './YarnSection';

export const ProjectEditorScreen = ({
  route,
}: RootScreenProps<'ProjectEditor'>) => {
  const {t} = useTranslation();
  const {form, picker, scrollViewRef, isNewProject, saveProject} =
    useProjectEditor(route.params);

  return (
    <EditorScreen
      title={t(isNewProject ? 'works.newProject' : 'works.editProject')}
      hasChanges={form.formState.isDirty}
      isSaveDisabled={picker.importCount > 0}
      onSave={saveProject}>
      <ScreenScrollView ref={scrollViewRef}>
        <BasicsSection form={form} isNewProject={isNewProject} />
        <PatternSection form={form} picker={picker} />
        <YarnSection form={form} />
        <NeedleSection form={form} />
        <ProgressSection form={form} />
        <PrivacySection form={form} />
      </ScreenScrollView>
    </EditorScreen>
  );
};
