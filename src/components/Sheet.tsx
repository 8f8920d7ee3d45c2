import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';

import type {SheetController} from '../lib/hooks/useSheet';
import {createThemedStyles} from '../styles/theme';
import {radii, sizes, spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetProps {
  controller: SheetController;
  title?: string;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  isSwipeable?: boolean;
  /** Called on Close, a swipe, a backdrop tap or Android back. Returning false keeps the sheet open. */
  onDismissRequest?: () => boolean;
  children?: ReactNode;
}

const OpenSheet = ({
  controller,
  title,
  footer,
  isSwipeable = true,
  onDismissRequest,
  children,
}: SheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {ref, handleClose} = controller;

  useEffect(() => {
    ref.current?.show();
  }, [ref]);

  // The library's swipe gesture keeps the callback of its first render.
  const onDismissRequestRef = useRef(onDismissRequest);
  useEffect(() => {
    onDismissRequestRef.current = onDismissRequest;
  });
  const confirmDismissal = () => onDismissRequestRef.current?.() ?? true;

  const handleClosePress = () => {
    if (confirmDismissal()) {
      controller.close();
    }
  };

  return (
    <ActionSheet
      ref={ref}
      gestureEnabled={isSwipeable}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      backdropProps={{role: 'button', 'aria-label': t('common.closeSheet')}}
      onRequestClose={confirmDismissal}
      onClose={handleClose}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {title ? (
          <View style={styles.titleRow}>
            <AppText role="heading" variant="sectionTitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={faXmark}
              color="textMuted"
              label={t('common.close')}
              onPress={handleClosePress}
              style={styles.closeButton}
            />
          </View>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
};

/** A bottom sheet, controlled by `useSheet`. Its children mount each time it opens. */
export const Sheet = (props: SheetProps) =>
  props.controller.isOpen ? <OpenSheet {...props} /> : null;

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.small,
    marginBottom: spacing.tiny,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.medium,
    padding: sizes.screenMargin,
    paddingTop: spacing.medium,
  },
  titleRow: {flexDirection: 'row', gap: spacing.small},
  title: {flex: 1},
  closeButton: {marginVertical: -9, marginRight: -spacing.small},
  footer: {
    gap: spacing.small,
    padding: sizes.screenMargin,
    paddingTop: spacing.tiny,
  },
}));
