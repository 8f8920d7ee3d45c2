import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A bare icon, as in settings and menus. */
  icon?: IconDefinition;
  /** An `IconTile`, swatch, avatar or photo. It makes the title semibold. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) => {
  const hasChevron = onPress !== undefined && trailing === undefined;

  const row = (
    <View style={styles.row}>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'accent' : 'primary'} />
      )}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant={leading ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron ? (
        <Icon icon={faChevronRight} size={13} color="textMuted" />
      ) : (
        trailing
      )}
    </View>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()}>{row}</AppPressable>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
  },
  texts: {flex: 1},
  value: {maxWidth: '55%'},
});
