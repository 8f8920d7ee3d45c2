import {useFocusEffect} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import {useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';

import {limits} from '../../../lib/api/generatedLimits';
import {useDebouncedCallback} from '../../../lib/hooks/useDebouncedValue';
import type {FeedParams, TabScreenProps} from '../../../navigation/types';
import {useRecentSearches} from './useRecentSearches';

export interface FeedSearch {
  /** The search whose results are shown. It has no blank values. */
  params: FeedParams;
  /** The search field's text, which reaches `params` when typing stops. */
  text: string;
  filterCount: number;
  /** False for the plain feed. */
  isActive: boolean;
  /** True from the field's focus until `submit`. */
  isEditing: boolean;
  isStartPanelVisible: boolean;
  startEditing: () => void;
  changeText: (text: string) => void;
  /** Sets the named params and keeps the others. */
  changeParams: (changes: FeedParams) => void;
  /** Replaces all params at once, records their text as a recent search and ends editing. */
  submit: (params: FeedParams) => void;
}

/** A pattern name that opens a search can exceed the limit; its beginning still matches. */
const truncateQuery = (text = ''): string =>
  Array.from(text).slice(0, limits.FeedQuery.q.maxLength).join('');

/** Keeps the search in the route's params, so other screens start one by navigating. */
export const useFeedSearch = ({
  navigation,
  route,
}: TabScreenProps<'Feed'>): FeedSearch => {
  const {addRecentSearch} = useRecentSearches();
  const routeText = truncateQuery(route.params?.q);
  const params = useMemo<FeedParams>(
    () => pickBy({...route.params, q: routeText.trim()}),
    [route.params, routeText],
  );
  const [text, setText] = useState(routeText);
  const [previousRouteText, setPreviousRouteText] = useState(routeText);
  const [isEditing, setIsEditing] = useState(false);

  if (routeText !== previousRouteText) {
    setPreviousRouteText(routeText);
    setText(routeText);
  }

  const scheduleSearch = useDebouncedCallback(
    useCallback((q: string) => navigation.setParams({q}), [navigation]),
  );

  // The start panel must not cover a search that another screen opens later.
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  const submit = useCallback(
    (newParams: FeedParams) => {
      const queryText = truncateQuery(newParams.q).trim();
      if (queryText) {
        addRecentSearch(queryText);
      }
      scheduleSearch.cancel();
      navigation.replaceParams({...newParams, q: queryText});
      setText(queryText);
      setIsEditing(false);
      Keyboard.dismiss();
    },
    [addRecentSearch, navigation, scheduleSearch],
  );

  return {
    params,
    text,
    filterCount: Object.keys(omit(params, 'q')).length,
    isActive: !isEmpty(params),
    isEditing,
    isStartPanelVisible: isEditing && text.trim() === '',
    startEditing: () => setIsEditing(true),
    changeText: newText => {
      setText(newText);
      scheduleSearch(newText);
    },
    changeParams: changes => navigation.setParams(changes),
    submit,
  };
};
