import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles} from '../styles/theme';
import {radii} from '../styles/tokens';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({children, style}: CardProps) => {
  const styles = useStyles();

  return <View style={[styles.card, style]}>{children}</View>;
};

export const Divider = () => {
  const styles = useStyles();

  return <View style={styles.divider} />;
};

/** A card with a divider between each two of its direct children. */
export const ListCard = ({children, style}: CardProps) => (
  <Card style={style}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: {height: 1, backgroundColor: colors.border},
}));
