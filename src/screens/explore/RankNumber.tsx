import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';

interface RankNumberProps {
  rank: number;
}

const HIGHLIGHTED_RANK_COUNT = 3;

/** The first column of a ranked row. */
export const RankNumber = ({rank}: RankNumberProps) => (
  <AppText
    variant="sectionTitle"
    color={rank <= HIGHLIGHTED_RANK_COUNT ? 'primary' : 'textMuted'}
    align="center"
    maxFontSizeMultiplier={1.3}
    style={styles.rank}>
    {rank}
  </AppText>
);

const styles = StyleSheet.create({
  rank: {minWidth: 28},
});
