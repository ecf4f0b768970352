import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { Button } from './Button';
import { useModalPresence } from './DialogHost';
import { Message } from './Message';
import { shared, space } from './theme';

export interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isHarmless?: boolean;
  isBusy?: boolean;
  canConfirm?: boolean;
  error?: string | null;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Drawn in the app's own tree, because a native alert would stay above the lock screen and the cover. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, text, confirmLabel, cancelLabel = 'Cancel', isBusy, canConfirm = true, onConfirm, onCancel } = props;
  useModalPresence();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView role="alertdialog" aria-modal aria-label={title} behavior="padding" style={shared.fill}>
        <View style={shared.fill}>
          <Modal
            visible
            dismissable={!isBusy}
            onDismiss={onCancel}
            contentContainerStyle={[shared.sheet, styles.dialog]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" aria-level={2} variant="titleLarge" style={shared.strong}>
                {title}
              </Text>
              <Text variant="bodyLarge">{text}</Text>
              {props.children}
              <Message tone="error" text={props.error} />
              <View style={[shared.wrappingRow, styles.buttons]}>
                <Button label={cancelLabel} tone="outlined" isDisabled={isBusy} onPress={onCancel} />
                <Button
                  label={confirmLabel}
                  tone={props.isHarmless ? 'main' : 'danger'}
                  isBusy={isBusy}
                  isDisabled={!canConfirm}
                  onPress={onConfirm}
                />
              </View>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '92%', marginHorizontal: space.l },
  content: { gap: space.l, padding: space.xl },
  buttons: { justifyContent: 'flex-end', rowGap: space.m },
});
