import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {SearchField} from '../../../components/SearchField';
import {limits} from '../../../lib/api/generatedLimits';
import {useAndroidBack} from '../../../lib/hooks/useAndroidBack';
import {spacing} from '../../../styles/tokens';
import type {FeedSearch} from './useFeedSearch';

interface SearchBarProps {
  search: FeedSearch;
  /** Called when the search key is pressed for the search that is already shown. */
  onRepeat: () => void;
  onFiltersPress: () => void;
}

export const SearchBar = ({
  search,
  onRepeat,
  onFiltersPress,
}: SearchBarProps) => {
  const {t} = useTranslation();
  const {filterCount, isStartPanelVisible, params, submit, text} = search;

  const handleCancel = () => submit({...params, q: undefined});
  useAndroidBack(search.isEditing || text !== '', handleCancel);

  const handleSubmit = () => {
    submit({...params, q: text});
    if (text.trim() === params.q) {
      onRepeat();
    }
  };

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('feed.search.label')}
        placeholder={t('feed.search.placeholder')}
        maxLength={limits.FeedQuery.q.maxLength}
        value={text}
        onChangeText={search.changeText}
        onFocus={search.startEditing}
        onSubmitEditing={handleSubmit}
      />
      {isStartPanelVisible ? (
        <Button
          label={t('common.cancel')}
          variant="text"
          isCompact
          onPress={handleCancel}
          style={styles.cancelButton}
        />
      ) : (
        <IconButton
          icon={faSliders}
          iconSize={17}
          variant={filterCount > 0 ? 'primary' : 'muted'}
          label={
            filterCount > 0
              ? t('feed.filters.activeLabel', {count: filterCount})
              : t('feed.filters.title')
          }
          onPress={onFiltersPress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingBottom: spacing.tiny,
  },
  cancelButton: {marginLeft: -spacing.tiny, marginRight: -spacing.small},
});
