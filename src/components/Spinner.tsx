import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useColors} from '../styles/theme';
import type {ColorName} from '../styles/tokens';

interface SpinnerProps {
  color?: ColorName;
}

export const Spinner = ({color = 'primary'}: SpinnerProps) => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
};
