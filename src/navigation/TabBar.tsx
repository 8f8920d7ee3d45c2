import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faCircleUser} from '@fortawesome/free-solid-svg-icons/faCircleUser';
import {faCompass} from '@fortawesome/free-solid-svg-icons/faCompass';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faMitten} from '@fortawesome/free-solid-svg-icons/faMitten';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {AppPressable} from '../components/AppPressable';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {createThemedStyles} from '../styles/theme';
import {radii} from '../styles/tokens';
import type {TabParamList} from './types';

const TAB_ICONS: Record<keyof TabParamList, IconDefinition> = {
  Works: faMitten,
  Feed: faImages,
  Explore: faCompass,
  Articles: faBookOpen,
  Me: faCircleUser,
};

// iOS has no accessibility trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';

        const handlePress = () => {
          // `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(name, route.params);
          }
        };

        return (
          <AppPressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}>
            <View
              style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon icon={TAB_ICONS[name]} size={21} color={color} />
            </View>
            <AppText
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6},
  iconPill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedIconPill: {backgroundColor: colors.primaryContainer},
}));
