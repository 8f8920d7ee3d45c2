import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import inRange from 'lodash/inRange';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {toApiError} from '../../lib/api/errors';
import {api, useUpdateProfileMutation} from '../../lib/api/generated';
import {limits} from '../../lib/api/generatedLimits';
import {countCharacters} from '../../lib/domain/textInput';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/store';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {usePhotoPicker} from '../../lib/hooks/usePhotoPicker';
import {uploadPhoto} from '../../lib/services/photos';
import {selectUser} from '../../lib/store/sessionSlice';

export const NICKNAME_LIMITS = limits.UserUpdateRequest.nickname;

const createProfileSchema = (t: TFunction) =>
  z.object({
    nickname: z
      .string()
      .trim()
      .refine(
        text =>
          inRange(
            countCharacters(text),
            NICKNAME_LIMITS.minLength,
            NICKNAME_LIMITS.maxLength + 1,
          ),
        t('auth.profile.nicknameLength', NICKNAME_LIMITS),
      ),
    avatarPhotoId: z.string().nullable(),
  });

/** The nickname and avatar form of Profile setup and the profile editor. */
export const useProfileForm = (onSaved: () => void) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const user = useAppSelector(selectUser);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    defaultValues: {
      nickname: user?.nickname ?? '',
      avatarPhotoId: user?.avatarPhotoId ?? null,
    },
    resolver: zodResolver(createProfileSchema(t)),
  });

  const setAvatar = (photoId: string | null) =>
    form.setValue('avatarPhotoId', photoId, {shouldDirty: true});
  const picker = usePhotoPicker({onPick: setAvatar});

  const saveProfile = form.handleSubmit(async userUpdateRequest => {
    try {
      const {avatarPhotoId} = userUpdateRequest;
      if (avatarPhotoId && avatarPhotoId !== user?.avatarPhotoId) {
        await dispatch(uploadPhoto(avatarPhotoId));
      }
      await updateProfile({userUpdateRequest}).unwrap();
      dispatch(api.util.invalidateTags(['Community']));
      onSaved();
    } catch (error) {
      const {code, fields} = toApiError(error);
      const isMalformed = code === 'invalid_request';
      form.setError(fields.nickname ? 'nickname' : 'root', {
        message: isMalformed
          ? t('auth.profile.nicknameCharacters')
          : getErrorMessage(error),
      });
    }
  });

  return {form, picker, setAvatar, saveProfile};
};

export type ProfileForm = ReturnType<typeof useProfileForm>;
