import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SignOutSheet} from '../../components/SignOutSheet';
import {useSheet} from '../../lib/hooks/useSheet';
import type {RootScreenProps} from '../../navigation/types';
import {useOpenTab} from '../../navigation/useOpenTab';
import {spacing} from '../../styles/tokens';
import {ProfileFields} from './ProfileFields';
import {useProfileForm} from './useProfileForm';

export const ProfileSetupScreen = ({
  navigation,
}: RootScreenProps<'ProfileSetup'>) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const signOutSheet = useSheet();

  // A new user starts on Works, unless they signed in to act on something in the community.
  const profileForm = useProfileForm(() => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Me') {
      openTab({screen: 'Works'});
    } else {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <NavigationHeader
        leading={null}
        actions={
          <Button
            label={t('auth.profile.changeAccount')}
            variant="text"
            isCompact
            onPress={signOutSheet.open}
          />
        }
        style={styles.header}
      />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="screenTitle" align="center">
            {t('auth.profile.setupTitle')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('auth.profile.setupMessage')}
          </AppText>
        </View>
        <ProfileFields {...profileForm} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t('auth.profile.finishSetup')}
          isDisabled={profileForm.picker.importCount > 0}
          isLoading={profileForm.form.formState.isSubmitting}
          onPress={profileForm.saveProfile}
          style={styles.button}
        />
      </BottomBar>
      <SignOutSheet controller={signOutSheet} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.small},
  introduction: {gap: spacing.small},
  button: {flex: 1},
});
