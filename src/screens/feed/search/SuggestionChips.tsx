import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import {useTranslation} from 'react-i18next';

import {ChipScroller} from '../../../components/ChipGroup';
import {Icon} from '../../../components/Icon';
import {useListSuggestionsQuery} from '../../../lib/api/feedApi';
import type {Suggestion, SuggestionKind} from '../../../lib/api/generated';
import {COLOR_FAMILIES} from '../../../lib/domain/colorFamily';
import type {FeedParams} from '../../../navigation/types';
import {ColorDot, CompactChip} from '../CompactChip';
import {HighlightedText} from '../HighlightedText';
import type {FeedSearch} from './useFeedSearch';

interface SuggestionChipsProps {
  queryText: string;
  search: FeedSearch;
}

const KIND_ICONS: Record<SuggestionKind, IconDefinition> = {
  brand: faTag,
  line: faMagnifyingGlass,
  color: faPalette,
  pattern: faFileLines,
};

const toParams = ({kind, label}: Suggestion): FeedParams =>
  kind === 'brand' ? {brand: label} : {q: label};

/** A brand or color family replaces the typed text with a filter; any other chip completes it. */
export const SuggestionChips = ({queryText, search}: SuggestionChipsProps) => {
  const {t} = useTranslation();
  // `data` holds the previous chips while new ones load, so the row does not collapse.
  const {data, isError} = useListSuggestionsQuery({q: queryText});
  const suggestions = (isError ? [] : (data?.items ?? [])).filter(
    suggestion => toParams(suggestion).q !== queryText,
  );
  // The server does not know the translated names of the color families.
  const families = COLOR_FAMILIES.map(color => ({
    color,
    name: t(`knitting.colorFamily.${color}`),
  })).filter(({name}) =>
    name.toLowerCase().startsWith(queryText.toLowerCase()),
  );

  const replaceText = (params: FeedParams) =>
    search.submit({...search.params, q: undefined, ...params});

  return (
    <ChipScroller key={queryText}>
      {families.map(({color, name}) => (
        <CompactChip
          key={color}
          accessibilityLabel={`${t('feed.filters.color')}: ${name}`}
          leading={<ColorDot colorFamily={color} />}
          onPress={() => replaceText({color})}>
          {name}
        </CompactChip>
      ))}
      {suggestions.map(suggestion => {
        const {kind, label, segments} = suggestion;
        const accessibilityLabel = `${t(`feed.field.${kind}`)}: ${label}`;
        return (
          <CompactChip
            key={accessibilityLabel}
            accessibilityLabel={accessibilityLabel}
            leading={<Icon icon={KIND_ICONS[kind]} size={12} />}
            onPress={() => replaceText(toParams(suggestion))}>
            <HighlightedText segments={segments} emphasis="bold" />
          </CompactChip>
        );
      })}
    </ChipScroller>
  );
};
