import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {sizes, spacing} from '../../styles/tokens';
import {EditorArticles} from './EditorArticles';
import {HiddenProjects} from './moderation/HiddenProjects';
import {FlaggedProjects} from './moderation/FlaggedProjects';
import {useFlaggedProjectCount} from './moderation/useFlaggedProjectCount';

type Section = 'articles' | 'reported' | 'hidden';

export const EditorAreaScreen = () => {
  const {t} = useTranslation();
  const [section, setSection] = useState<Section>('articles');
  const projectCount = useFlaggedProjectCount();
  const reportedLabel = projectCount
    ? t('editorial.section.flaggedCount', {projectCount})
    : t('editorial.section.reported');

  return (
    <Screen>
      <NavigationHeader title={t('editorial.title')} />
      <View style={styles.sections}>
        <SegmentedControl<Section>
          label={t('editorial.title')}
          options={[
            {value: 'articles', label: t('common.tabs.Articles')},
            {value: 'reported', label: reportedLabel},
            {value: 'hidden', label: t('editorial.section.hidden')},
          ]}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'articles' && <EditorArticles />}
      {section === 'reported' && <FlaggedProjects />}
      {section === 'hidden' && <HiddenProjects />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.medium,
  },
});
