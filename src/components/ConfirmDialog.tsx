import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../constants/icons';
import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { ElevatedThemeProvider } from '../contexts/ThemeContext';
import { useIsNavigatorCovered } from '../hooks/useIsNavigatorCovered';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { layoutStyles } from './layoutStyles';
import { StatusMessage } from './StatusMessage';

export interface Confirmation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmDialogProps extends Confirmation {
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  // A native modal would cover the request sheet, so it is hidden until the sheet closes.
  const isCovered = useIsNavigatorCovered();
  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <ElevatedThemeProvider>
        <DialogContent {...props} />
      </ElevatedThemeProvider>
    </Modal>
  );
}

function DialogContent({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.dialog}>
          <StatusMessage
            graphic={<IconBadge icon={icon} tone="danger" size="hero" />}
            title={title}
            message={message}
          />
          <View style={layoutStyles.stack}>
            <Button
              variant="danger"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.screen,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      gap: SPACING.section,
      padding: SPACING.screen,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.background,
    },
  });
