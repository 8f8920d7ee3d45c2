import {StyleSheet} from 'react-native';

import {radii, spacing} from '../../../styles/tokens';

export const THUMBNAIL_SIZE = 72;

/** The layout that reported cards, hidden cards and their skeleton share. */
export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    marginBottom: spacing.medium,
    padding: spacing.medium,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.field,
  },
});
