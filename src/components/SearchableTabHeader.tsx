import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAndroidBack} from '../lib/hooks/useAndroidBack';
import {sizes, spacing} from '../styles/tokens';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {SearchField} from './SearchField';
import {TabHeader, type TabHeaderProps} from './TabHeader';

interface SearchableTabHeaderProps extends Omit<TabHeaderProps, 'action'> {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
}

/** A `TabHeader` whose search button replaces it with a search field. */
export const SearchableTabHeader = ({
  searchLabel,
  query,
  onQueryChange,
  ...headerProps
}: SearchableTabHeaderProps) => {
  const {t} = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  const handleCancel = () => {
    onQueryChange('');
    setIsSearching(false);
  };

  useAndroidBack(isSearching, handleCancel);

  if (!isSearching) {
    const searchButton = (
      <IconButton
        icon={faMagnifyingGlass}
        variant="muted"
        label={searchLabel}
        onPress={() => setIsSearching(true)}
      />
    );
    return <TabHeader {...headerProps} action={searchButton} />;
  }

  return (
    <View style={styles.searchRow}>
      <SearchField
        autoFocus
        label={searchLabel}
        placeholder={searchLabel}
        value={query}
        onChangeText={onQueryChange}
      />
      <Button
        label={t('common.cancel')}
        variant="text"
        isCompact
        onPress={handleCancel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // As high as a header with a subtitle, so the content below stays in position.
  searchRow: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.small,
  },
});
