import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {NavigationHeader} from '../../../components/NavigationHeader';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import type {RootScreenProps} from '../../../navigation/types';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';

interface LegalSectionProps {
  title: string;
  items: string[];
}

const LegalSection = ({title, items}: LegalSectionProps) => {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <AppText aria-hidden variant="bodyStrong" color="primary">
            •
          </AppText>
          <AppText selectable style={styles.itemText}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export const LegalScreen = ({route}: RootScreenProps<'Legal'>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, summary, sections} = t(`legal.${route.params.page}`, {
    returnObjects: true,
  });

  return (
    <Screen>
      <NavigationHeader />
      {/* The page has no control, so a keyboard can scroll it only by focusing it. */}
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <View style={styles.summary}>
          <AppText variant="bodyStrong" color="primary">
            {summary}
          </AppText>
        </View>
        {sections.map(section => (
          <LegalSection key={section.title} {...section} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {paddingTop: 0},
  summary: {
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  section: {gap: spacing.medium, marginTop: spacing.medium},
  item: {flexDirection: 'row', gap: spacing.medium},
  itemText: {flex: 1},
}));
