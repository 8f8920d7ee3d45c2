import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useId} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {createThemedStyles} from '../styles/theme';
import {sizes, spacing} from '../styles/tokens';
import {BackButton, NavigationHeader} from './NavigationHeader';

export type HeroButtonVariant = 'plain' | 'surface';

interface HeroHeaderProps {
  title: string;
  /** From `useHeroScroll`. */
  isCollapsed: boolean;
  renderActions?: (variant: HeroButtonVariant) => ReactNode;
}

/** Floats over a screen's top photo, and becomes a plain header once the photo has scrolled away. */
export const HeroHeader = ({
  title,
  isCollapsed,
  renderActions,
}: HeroHeaderProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gradientId = `scrim${useId().replace(/\W/g, '')}`;
  const variant = isCollapsed ? 'plain' : 'surface';

  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top},
        isCollapsed && styles.collapsedHeader,
      ]}>
      {!isCollapsed && isFocused && <StatusBar barStyle="light-content" />}
      {!isCollapsed && (
        <View style={styles.statusBarScrim}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor="black" stopOpacity={0.5} />
                <Stop offset={1} stopColor="black" stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      <NavigationHeader
        title={isCollapsed ? title : undefined}
        leading={<BackButton variant={variant} />}
        actions={renderActions?.(variant)}
        sideWidth={2 * (sizes.touchTarget + spacing.tiny)}
        style={!isCollapsed && styles.floatingButtons}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  collapsedHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  statusBarScrim: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  floatingButtons: {paddingHorizontal: spacing.large},
}));
