import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState, type EmptyStateProps} from './EmptyState';

export const SignInInvitation = (props: Omit<EmptyStateProps, 'children'>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState {...props}>
      <Button
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </EmptyState>
  );
};
