import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {createThemedStyles} from '../../../styles/theme';
import {radii, spacing} from '../../../styles/tokens';
import {Character, type CharacterAppearance} from './Character';

interface CharacterRowProps {
  character: CharacterAppearance;
  caption?: string;
  detail: string;
  hasChevron?: boolean;
}

/** A small portrait beside the character's name, for use inside a card. */
export const CharacterRow = ({
  character,
  caption,
  detail,
  hasChevron,
}: CharacterRowProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.portrait}>
        <Character appearance={character} size={64} />
      </View>
      <View style={styles.texts}>
        {caption ? (
          <AppText variant="label" color="textMuted">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="cardTitle">
          {t(`reports.character.${character.characterKey}`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      {hasChevron && <Icon icon={faChevronRight} size={13} color="textMuted" />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.small,
    paddingRight: 14,
  },
  portrait: {
    padding: spacing.tiny,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTinted,
  },
  texts: {flex: 1},
}));
