import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {ReportResponse} from '../../../lib/api/generated';
import {spacing} from '../../../styles/tokens';
import {Character} from './Character';

interface ReportHeroProps {
  report: ReportResponse;
  caption: string;
  characterSize: number;
}

/** The character, its name and the summary. */
export const ReportHero = ({
  report,
  caption,
  characterSize,
}: ReportHeroProps) => {
  const {t} = useTranslation();

  return (
    <View style={styles.hero}>
      <Character appearance={report} size={characterSize} />
      <AppText variant="caption" color="textMuted" align="center">
        {caption}
      </AppText>
      <AppText
        role="heading"
        variant="screenTitle"
        align="center"
        maxFontSizeMultiplier={1.4}>
        {t(`reports.character.${report.characterKey}`)}
      </AppText>
      <AppText align="center" style={styles.summary}>
        {report.summary}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.tiny},
  summary: {alignSelf: 'stretch'},
});
