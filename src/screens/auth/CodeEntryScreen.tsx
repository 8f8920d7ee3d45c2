import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollView, StyleSheet} from 'react-native';

import EmailIllustration from '../../../assets/illustrations/email_code.svg';
import {Button} from '../../components/Button';
import {IllustratedMessage} from '../../components/EmptyState';
import {FieldError} from '../../components/Field';
import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {Spinner} from '../../components/Spinner';
import {isServerUnavailableError} from '../../lib/api/errors';
import {
  type Language,
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '../../lib/api/generated';
import {useAppDispatch} from '../../lib/hooks/store';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useToast} from '../../lib/hooks/useToast';
import {usePlatform} from '../../lib/platform/PlatformContext';
import {signIn} from '../../lib/services/session';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../styles/tokens';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';

export const CodeEntryScreen = ({route}: RootScreenProps<'CodeEntry'>) => {
  const {t, i18n} = useTranslation();
  const {device} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const scrollRef = useRef<ScrollView>(null);
  const [verifyCode, {isLoading: isVerifying}] = useVerifyCodeMutation();
  const [sendCode, {isLoading: isSending}] = useSendCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  const codeRequest = {
    email: route.params.email,
    locale: i18n.language as Language,
  };
  const canRetry = errorMessage !== undefined && code.length === CODE_LENGTH;

  const submitCode = async (completeCode: string) => {
    setErrorMessage(undefined);
    try {
      const verifyRequest = {
        ...codeRequest,
        code: completeCode,
        timeZone: device.getTimeZone(),
      };
      await dispatch(signIn(await verifyCode({verifyRequest}).unwrap()));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (!isServerUnavailableError(error)) {
        setCode('');
      }
    }
  };

  const handleCodeChange = (newCode: string) => {
    if (isVerifying) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      void submitCode(newCode);
    }
  };

  const handleResend = async () => {
    const {error} = await sendCode({codeRequest});
    setCode('');
    setErrorMessage(error && getErrorMessage(error));
    if (!error) {
      setResendCount(resendCount + 1);
      showToast(t('auth.code.resent'));
    }
  };

  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView
        ref={scrollRef}
        onLayout={() => scrollRef.current?.scrollToEnd()}
        contentContainerStyle={styles.content}>
        <IllustratedMessage
          illustration={EmailIllustration}
          title={t('auth.code.title')}
          message={t('auth.code.message', {email: codeRequest.email})}
        />
        <CodeInput
          code={code}
          isInvalid={errorMessage !== undefined && code === ''}
          onChange={handleCodeChange}
        />
        <FieldError message={errorMessage} />
        {isVerifying && <Spinner />}
        {canRetry && (
          <Button label={t('common.retry')} onPress={() => submitCode(code)} />
        )}
        <ResendButton
          key={resendCount}
          isLoading={isSending}
          onPress={handleResend}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingHorizontal: spacing.xlarge},
});
