import {Button, type ButtonProps} from '../../../components/Button';
import {createThemedStyles} from '../../../styles/theme';
import {radii} from '../../../styles/tokens';

/** A button that marks where new content will appear. */
export const DashedButton = ({style, ...buttonProps}: ButtonProps) => {
  const styles = useStyles();

  return (
    <Button variant="text" style={[styles.button, style]} {...buttonProps} />
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlTrack,
  },
}));
