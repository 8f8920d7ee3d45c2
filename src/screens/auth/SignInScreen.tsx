import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  type ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {z} from 'zod';

import WelcomeIllustration from '../../../assets/illustrations/welcome.svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {isServerUnavailableError, toApiError} from '../../lib/api/errors';
import {type Language, useSendCodeMutation} from '../../lib/api/generated';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import type {RootScreenProps} from '../../navigation/types';
import {useOpenTab} from '../../navigation/useOpenTab';
import {createThemedStyles} from '../../styles/theme';
import {radii, sizes, spacing} from '../../styles/tokens';

// Catches typing slips only; the server validates the address fully.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@,]+\.[^\s@,]+$/;

const createSignInSchema = (t: TFunction) =>
  z.object({
    email: z
      .string()
      .normalize('NFKC')
      .trim()
      .toLowerCase()
      .regex(EMAIL_PATTERN, t('auth.invalidEmail')),
  });

export const SignInScreen = ({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) => {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const openTab = useOpenTab();
  const getErrorMessage = useErrorMessage();
  const scrollRef = useRef<ScrollView>(null);
  const [sendCode, {isLoading, error: requestError}] = useSendCodeMutation();
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: ''},
    resolver: zodResolver(createSignInSchema(t)),
  });
  const isFirstLaunch = route.params?.isFirstLaunch;

  const handleSend = handleSubmit(async ({email}) => {
    const {error} = await sendCode({
      codeRequest: {email, locale: i18n.language as Language},
    });
    if (error) {
      setError('email', {
        message: toApiError(error).fields.email
          ? t('auth.invalidEmail')
          : getErrorMessage(error),
      });
    } else if (navigation.isFocused()) {
      navigation.navigate('CodeEntry', {email});
    }
  });

  // The view shrinks when the keyboard opens; scrolling to the end keeps the button above it.
  const handleLayout = () => {
    if (Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    }
  };

  return (
    <Screen isFullBleed>
      <ScreenScrollView
        ref={scrollRef}
        bounces={false}
        onLayout={handleLayout}
        contentContainerStyle={styles.content}>
        <View
          aria-hidden
          style={[styles.hero, {paddingTop: insets.top + spacing.xxlarge}]}>
          <WelcomeIllustration width="100%" height={height * 0.29} />
        </View>
        <View style={styles.introduction}>
          <AppText role="heading" variant="screenTitle">
            {t('common.appName')}
          </AppText>
          <AppText color="textMuted">{t('auth.tagline')}</AppText>
        </View>
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          // A second request would invalidate the code in the first mail.
          onSubmitEditing={isLoading ? undefined : () => handleSend()}
        />
        <View style={styles.actions}>
          <Button
            label={
              requestError && isServerUnavailableError(requestError)
                ? t('common.retry')
                : t('auth.sendCode')
            }
            isLoading={isLoading}
            onPress={handleSend}
          />
          {isFirstLaunch && (
            <Button
              label={t('auth.browse')}
              variant="text"
              onPress={() => openTab({screen: 'Feed'})}
            />
          )}
        </View>
        <View style={styles.legalLinks}>
          <Button
            label={t('auth.privacy')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
          />
          <Button
            label={t('auth.terms')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Legal', {page: 'terms'})}
          />
        </View>
      </ScreenScrollView>
      {!isFirstLaunch && (
        <IconButton
          icon={faXmark}
          variant="surface"
          label={t('common.close')}
          onPress={navigation.goBack}
          style={[styles.closeButton, {top: insets.top + spacing.small}]}
        />
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {flexGrow: 1, paddingTop: 0, paddingHorizontal: spacing.xlarge},
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.xlarge,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.large,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surfaceTinted,
  },
  introduction: {gap: spacing.tiny, marginTop: spacing.small},
  actions: {gap: spacing.tiny},
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.small,
    marginVertical: -spacing.medium,
  },
  closeButton: {position: 'absolute', left: sizes.screenMargin},
}));
