import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {spacing} from '../../styles/tokens';

interface ResendButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount, then offers to send another code. */
export const ResendButton = ({isLoading, onPress}: ResendButtonProps) => {
  const {t} = useTranslation();
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in their mail app, so the countdown follows the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const intervalId = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.round((endTime - Date.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(intervalId);
  }, []);

  if (remainingSeconds === 0) {
    return (
      <Button
        label={t('auth.code.resend')}
        variant="text"
        isCompact
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }

  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      style={styles.countdown}>
      {t('auth.code.resendCountdown', {
        seconds: String(remainingSeconds).padStart(2, '0'),
      })}
    </AppText>
  );
};

const styles = StyleSheet.create({
  countdown: {paddingVertical: spacing.medium},
});
