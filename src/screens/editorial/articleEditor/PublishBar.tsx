import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Toggle} from '../../../components/Toggle';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {spacing} from '../../../styles/tokens';
import type {ArticleFormControl} from './articleForm';

interface SaveStatusProps {
  control: ArticleFormControl;
}

interface PublishBarProps extends SaveStatusProps {
  onPreview: () => void;
}

const SaveStatus = ({control}: SaveStatusProps) => {
  const {t} = useTranslation();
  const closeEditor = useCloseEditor();
  const {errors, isSubmitting} = useFormState({control});
  const saveError = errors.root?.message;
  const publishError = errors.published?.message;

  if (!isSubmitting && !saveError && !publishError) {
    return null;
  }

  return (
    <View style={styles.status}>
      {publishError && (
        <Banner icon={faCircleExclamation} message={publishError} />
      )}
      {isSubmitting && (
        <Banner
          icon={faCloudArrowUp}
          tone="primary"
          message={t('editorial.saving')}
        />
      )}
      {saveError && !isSubmitting && (
        <Banner
          icon={faCircleExclamation}
          message={t('editorial.saveFailed', {reason: saveError})}
          detail={t('editorial.finishLater')}
          onPress={closeEditor}
        />
      )}
    </View>
  );
};

export const PublishBar = ({control, onPreview}: PublishBarProps) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'published'});

  return (
    <BottomBar>
      <SaveStatus control={control} />
      <Button
        label={t('editorial.preview.open')}
        icon={faEye}
        variant="secondary"
        isCompact
        onPress={onPreview}
      />
      <AppText variant="control" align="right" style={styles.label}>
        {t('editorial.published')}
      </AppText>
      <Toggle
        label={t('editorial.published')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  status: {width: '100%', gap: spacing.small},
  label: {flexGrow: 1},
});
