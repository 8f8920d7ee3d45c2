import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {spacing} from '../../../styles/tokens';
import type {CharacterAppearance} from './Character';
import {CharacterRow} from './CharacterRow';
import {NotificationInvitation} from './NotificationInvitation';
import {useFirstReportText} from './useReportTexts';

const CHARACTERS: CharacterAppearance[] = [
  {characterKey: 'finisher_fox', topColorFamily: 'blue'},
  {characterKey: 'speedy_squirrel', topColorFamily: 'yellow'},
  {characterKey: 'multitask_octopus', topColorFamily: 'red'},
  {characterKey: 'steady_bear', topColorFamily: 'green'},
  {characterKey: 'sleepy_sheep', topColorFamily: 'purple'},
];

/** Replaces the history until the user's first Monday. */
export const FirstReportGuide = () => {
  const {t} = useTranslation();
  const firstReportText = useFirstReportText();
  const openTab = useOpenTab();

  return (
    <ScreenScrollView>
      <View style={styles.intro}>
        <AppText role="heading" variant="headline">
          {t('reports.first.title')}
        </AppText>
        <AppText variant="bodyStrong">{firstReportText}</AppText>
        <AppText color="textMuted">{t('reports.first.explanation')}</AppText>
      </View>
      <NotificationInvitation />
      <ListCard>
        {CHARACTERS.map(character => (
          <CharacterRow
            key={character.characterKey}
            character={character}
            detail={t(`reports.characterRule.${character.characterKey}`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('reports.openWorks')}
        onPress={() => openTab({screen: 'Works'})}
      />
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  intro: {gap: spacing.tiny},
});
