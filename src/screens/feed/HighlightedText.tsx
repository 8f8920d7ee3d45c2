import {Text} from 'react-native';

import type {TextSegment} from '../../lib/api/generated';
import {createThemedStyles} from '../../styles/theme';
import {typography} from '../../styles/tokens';

interface HighlightedTextProps {
  segments: TextSegment[];
  emphasis?: 'marker' | 'bold';
}

/** Text with its search matches emphasized, for use inside an `AppText`. */
export const HighlightedText = ({
  segments,
  emphasis = 'marker',
}: HighlightedTextProps) => {
  const styles = useStyles();

  return segments.map(({text, isMatch}, index) =>
    isMatch ? (
      <Text key={index} style={styles[emphasis]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
};

const useStyles = createThemedStyles(colors => ({
  marker: {color: colors.warning, backgroundColor: colors.warningContainer},
  bold: {fontFamily: typography.label.fontFamily},
}));
