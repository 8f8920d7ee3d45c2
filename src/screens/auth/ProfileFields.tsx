import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {FieldError} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {Icon} from '../../components/Icon';
import {PhotoPickerSheets} from '../../components/PhotoPickerSheets';
import {Spinner} from '../../components/Spinner';
import {createThemedStyles} from '../../styles/theme';
import {radii, spacing} from '../../styles/tokens';
import {NICKNAME_LIMITS, type ProfileForm} from './useProfileForm';

export const ProfileFields = ({form, picker, setAvatar}: ProfileForm) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const profile = form.watch();
  const hasAvatar = profile.avatarPhotoId !== null;
  const {isSubmitting, dirtyFields} = form.formState;
  const isUploading = hasAvatar && isSubmitting && dirtyFields.avatarPhotoId;

  return (
    <>
      <AppPressable
        onPress={() => picker.sourceSheet.open()}
        style={styles.avatarButton}>
        <View>
          <Avatar user={profile} size={112} />
          <View style={styles.cameraBadge}>
            {picker.importCount > 0 || isUploading ? (
              <Spinner color="onPrimary" />
            ) : (
              <Icon icon={faCamera} size={15} color="onPrimary" />
            )}
          </View>
        </View>
        <AppText variant="control" color="primary">
          {t(
            hasAvatar ? 'auth.profile.changeAvatar' : 'auth.profile.addAvatar',
          )}
        </AppText>
      </AppPressable>
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('auth.profile.nickname')}
        hint={t('auth.profile.nicknameHint')}
        characterLimit={NICKNAME_LIMITS.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldError message={form.formState.errors.root?.message} />
      <PhotoPickerSheets
        picker={picker}
        onRemove={hasAvatar ? () => setAvatar(null) : undefined}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  avatarButton: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: spacing.small,
  },
  cameraBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
