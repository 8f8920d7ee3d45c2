import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {sizes, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton, type IconButtonProps} from './IconButton';

interface NavigationHeaderProps {
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** The width to keep clear on either side of the title. The default fits one icon button. */
  sideWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export const BackButton = ({variant}: Pick<IconButtonProps, 'variant'>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={faChevronLeft}
      variant={variant}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
};

export const NavigationHeader = ({
  title,
  leading = <BackButton />,
  actions,
  sideWidth = sizes.touchTarget + spacing.small,
  style,
}: NavigationHeaderProps) => (
  <View style={[styles.header, style]}>
    {title ? (
      <View style={[styles.titleFrame, {left: sideWidth, right: sideWidth}]}>
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </View>
    ) : null}
    <View>{leading}</View>
    <View style={styles.actions}>{actions}</View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.tiny,
    pointerEvents: 'box-none',
  },
  titleFrame: {position: 'absolute'},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny},
});
