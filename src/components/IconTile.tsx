import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {radii} from '../styles/tokens';
import {Icon} from './Icon';

interface IconTileProps {
  icon: IconDefinition;
}

/** The shape of a `ListRow`'s leading tile, for swatches and photos too. */
export const TILE_STYLE = {width: 40, height: 40, borderRadius: radii.field};

export const IconTile = ({icon}: IconTileProps) => {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Icon icon={icon} size={17} color="primary" />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    ...TILE_STYLE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
