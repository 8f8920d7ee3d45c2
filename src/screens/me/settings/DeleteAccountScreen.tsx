import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {usePreventRemove} from '@react-navigation/native';
import noop from 'lodash/noop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FieldError} from '../../../components/Field';
import {ListRow} from '../../../components/ListRow';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useAppDispatch, useAppSelector} from '../../../lib/hooks/store';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';
import {deleteAccount} from '../../../lib/services/account';
import {selectUser} from '../../../lib/store/sessionSlice';
import type {RootScreenProps} from '../../../navigation/types';
import {spacing} from '../../../styles/tokens';
import {DiaryCounts} from '../DiaryCounts';
import {ExportRow} from './ExportRow';
import {SettingsSection} from './SettingsSection';
import {useDiaryExport} from './useDiaryExport';

export const DeleteAccountScreen = ({
  navigation,
}: RootScreenProps<'DeleteAccount'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const confirmSheet = useSheet();
  const user = useAppSelector(selectUser);
  const {isExporting} = useDiaryExport();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Leaving the screen would hide a failure.
  usePreventRemove(isDeleting, noop);
  if (!user) {
    return null;
  }

  const handleConfirm = async () => {
    setErrorMessage(undefined);
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount(user.id));
      showToast(t('me.deletion.done'));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    }
  };

  return (
    <Screen>
      <NavigationHeader title={t('me.deletion.title')} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Avatar user={user} size={72} />
          <AppText role="heading" variant="headline" align="center">
            {t('me.deletion.headline')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('me.deletion.message')}
          </AppText>
        </View>
        <DiaryCounts />
        <SettingsSection title={t('me.deletion.beforehand')}>
          <ExportRow />
          <ListRow
            icon={faCircleInfo}
            title={t('legal.accountDeletion.title')}
            onPress={() =>
              navigation.navigate('Legal', {page: 'accountDeletion'})
            }
          />
        </SettingsSection>
      </ScreenScrollView>
      <BottomBar>
        <View style={styles.action}>
          <FieldError message={errorMessage} />
          <Button
            label={t('me.deletion.action')}
            icon={faTrash}
            variant="destructive"
            // Deletion would remove photos that the export has yet to download.
            isDisabled={isExporting}
            isLoading={isDeleting}
            onPress={confirmSheet.open}
          />
        </View>
      </BottomBar>
      <ConfirmSheet
        controller={confirmSheet}
        title={t('me.deletion.confirm.title')}
        message={t('me.deletion.confirm.message', {email: user.email})}
        confirmLabel={t('me.deletion.confirm.action')}
        cancelLabel={t('me.deletion.confirm.cancel')}
        isDestructive
        onConfirm={handleConfirm}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.small,
  },
  action: {flex: 1, gap: spacing.small},
});
