import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Spinner} from '../../../components/Spinner';
import {
  type Language,
  useUpdateProfileMutation,
} from '../../../lib/api/generated';
import {useErrorMessage} from '../../../lib/hooks/useErrorMessage';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useToast} from '../../../lib/hooks/useToast';

interface LanguageRowProps {
  language: Language;
}

// Not translated, so that a user can find their language while another one is active.
const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', ko: '한국어'};
const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const LanguageRow = ({language}: LanguageRowProps) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateProfile, {isLoading}] = useUpdateProfileMutation();

  const handleSelect = (locale: Language) => {
    sheet.close();
    if (locale !== language) {
      updateProfile({userUpdateRequest: {locale}})
        .unwrap()
        .catch(error => showToast(getErrorMessage(error)));
    }
  };

  return (
    <>
      <ListRow
        icon={faLanguage}
        title={t('me.language.title')}
        value={LANGUAGE_NAMES[language]}
        trailing={isLoading ? <Spinner /> : undefined}
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title={t('me.language.title')}>
        <View role="radiogroup" aria-label={t('me.language.title')}>
          <ListCard>
            {LANGUAGES.map(option => (
              <AppPressable
                key={option}
                role="radio"
                aria-checked={option === language}
                onPress={() => handleSelect(option)}>
                <ListRow
                  title={LANGUAGE_NAMES[option]}
                  trailing={
                    option === language && (
                      <Icon icon={faCheck} color="primary" />
                    )
                  }
                />
              </AppPressable>
            ))}
          </ListCard>
        </View>
        <AppText variant="caption" color="textMuted">
          {t('me.language.hint')}
        </AppText>
      </Sheet>
    </>
  );
};
