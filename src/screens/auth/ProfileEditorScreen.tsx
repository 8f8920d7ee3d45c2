import {useTranslation} from 'react-i18next';

import {EditorScreen} from '../../components/EditorScreen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useCloseEditor} from '../../navigation/useCloseEditor';
import {ProfileFields} from './ProfileFields';
import {useProfileForm} from './useProfileForm';

export const ProfileEditorScreen = () => {
  const {t} = useTranslation();
  const closeEditor = useCloseEditor();
  const profileForm = useProfileForm(closeEditor);

  return (
    <EditorScreen
      title={t('auth.profile.editTitle')}
      hasChanges={profileForm.form.formState.isDirty}
      isSaveDisabled={profileForm.picker.importCount > 0}
      onSave={profileForm.saveProfile}>
      <ScreenScrollView>
        <ProfileFields {...profileForm} />
      </ScreenScrollView>
    </EditorScreen>
  );
};
