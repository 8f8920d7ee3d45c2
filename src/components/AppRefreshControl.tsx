import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useColors} from '../styles/theme';

export const AppRefreshControl = (props: RefreshControlProps) => {
  const colors = useColors();

  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textMuted}
      {...props}
    />
  );
};
