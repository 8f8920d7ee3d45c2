import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useFormatters} from '../../../lib/hooks/useFormatters';
import {createThemedStyles} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';

interface TapAreaProps {
  lastTapAt: string | null;
  isAtLimit: boolean;
  onPress: () => void;
}

interface LastTapTimeProps {
  timestamp: string;
}

const REFRESH_INTERVAL_MS = 20_000;

const LastTapTime = ({timestamp}: LastTapTimeProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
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
      color="onPrimary"
      align="center"
      style={styles.lastTap}>
      {t('diaryTools.counter.lastTap', {age: formatRelativeTime(timestamp)})}
    </AppText>
  );
};

export const TapArea = ({lastTapAt, isAtLimit, onPress}: TapAreaProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <AppPressable
      disabled={isAtLimit}
      onPress={() => onPress()}
      style={styles.area}>
      <Icon icon={faPlus} size={52} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" align="center">
        {t(isAtLimit ? 'diaryTools.counter.limit' : 'diaryTools.counter.tap')}
      </AppText>
      {lastTapAt && <LastTapTime timestamp={lastTapAt} />}
    </AppPressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 48,
    borderRadius: 32,
    backgroundColor: colors.primary,
  },
  lastTap: {position: 'absolute', bottom: spacing.large},
}));
