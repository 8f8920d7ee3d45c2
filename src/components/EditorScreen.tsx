import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useSheet} from '../lib/hooks/useSheet';
import {isCloseAfterSave} from '../navigation/useCloseEditor';
import {sizes, spacing} from '../styles/tokens';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Button} from './Button';
import {Divider} from './Card';
import type {SheetAction} from './ConfirmSheet';
import {DiscardSheet} from './DiscardSheet';
import {NavigationHeader} from './NavigationHeader';
import {Screen} from './Screen';

interface EditorScreenProps {
  title: string;
  hasChanges: boolean;
  isSaveDisabled?: boolean;
  /** A request that `onSave` did not start is running. */
  isSending?: boolean;
  discardAlternative?: SheetAction;
  /** On success, it leaves the screen with `useCloseEditor`. */
  onSave: () => Promise<void>;
  onDiscard?: () => void;
  children: ReactNode;
}

/** A full-screen form with Cancel and Save. Leaving it with changes asks first. */
export const EditorScreen = ({
  title,
  hasChanges,
  isSaveDisabled,
  isSending = false,
  discardAlternative,
  onSave,
  onDiscard,
  children,
}: EditorScreenProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const discardSheet = useSheet<NavigationAction>();
  const [isSaving, setIsSaving] = useState(false);
  // A ref is current before the next render, so a double tap saves once.
  const isSavingRef = useRef(false);

  const isLocked = isSaving || isSending;

  usePreventRemove(hasChanges || isLocked, ({data: {action}}) => {
    if (isCloseAfterSave(action)) {
      navigation.dispatch(action);
    } else if (!isLocked) {
      discardSheet.open(action);
    }
  });

  const handleSave = async () => {
    if (isSavingRef.current || !navigation.isFocused()) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    await onSave().finally(() => {
      isSavingRef.current = false;
      setIsSaving(false);
    });
  };

  const handleDiscard = () => {
    onDiscard?.();
    if (discardSheet.payload) {
      navigation.dispatch(discardSheet.payload);
    }
  };

  const cancelButton = (
    <AppPressable
      disabled={isLocked}
      onPress={() => navigation.goBack()}
      style={styles.cancelButton}>
      <AppText color="textMuted" maxFontSizeMultiplier={1.3}>
        {t('common.cancel')}
      </AppText>
    </AppPressable>
  );

  return (
    <Screen>
      <NavigationHeader
        title={title}
        leading={cancelButton}
        sideWidth={96}
        actions={
          <Button
            label={t('common.save')}
            isCompact
            isDisabled={isSaveDisabled || isLocked}
            onPress={handleSave}
          />
        }
        style={styles.header}
      />
      <Divider />
      {children}
      <DiscardSheet
        controller={discardSheet}
        alternative={discardAlternative}
        onDiscard={handleDiscard}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {paddingLeft: spacing.small, paddingRight: sizes.screenMargin},
  cancelButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
});
