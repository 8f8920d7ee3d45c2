import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {useColors, useIsDarkTheme} from '../../../styles/theme';
import {type ColorName, spacing} from '../../../styles/tokens';

interface TapAreaProps {
  lastTapAt: string | null;
  isAtLimit: boolean;
  onPress: () => void;
}

interface LastTapTimeProps {
  timestamp: string;
  color: ColorName;
}

const REFRESH_INTERVAL_MS = 20_000;

const LastTapTime = ({timestamp, color}: LastTapTimeProps) => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  // Each tap restarts the interval, so the text changes on the full minute after it.
  useEffect(() => {
    const intervalId = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [timestamp]);

  return (
    <AppText
      variant="caption"
      color={color}
      align="center"
      style={styles.lastTap}>
      {t('diaryTools.counter.lastTap', {age: formatRelativeTime(timestamp)})}
    </AppText>
  );
};

export const TapArea = ({lastTapAt, isAtLimit, onPress}: TapAreaProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  // The screen stays on for a whole evening, so the dark theme avoids a large bright area.
  const isDarkTheme = useIsDarkTheme();
  const backgroundColor = isDarkTheme
    ? colors.primaryContainer
    : colors.primary;
  const color = isDarkTheme ? 'primary' : 'onPrimary';

  return (
    <AppPressable
      disabled={isAtLimit}
      onPress={() => onPress()}
      style={[styles.area, {backgroundColor}]}>
      <Icon icon={faPlus} size={52} color={color} />
      <AppText variant="bodyStrong" color={color} align="center">
        {t(isAtLimit ? 'diaryTools.counter.limit' : 'diaryTools.counter.tap')}
      </AppText>
      {lastTapAt && <LastTapTime timestamp={lastTapAt} color={color} />}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 48,
    borderRadius: 32,
  },
  lastTap: {position: 'absolute', bottom: spacing.large},
});
