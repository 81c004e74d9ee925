import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import type { Confirmation } from '../../contexts/ConfirmationContext';
import { useOverlay } from '../../hooks/useOverlay';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layoutStyles';
import { StatusMessage } from '../StatusMessage';

const ENTERING_ANIMATION = FadeIn.duration(150);

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onClose(): void;
}

export function ConfirmationDialog({
  confirmation,
  onClose,
}: ConfirmationDialogProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const [isBusy, setIsBusy] = useState(false);
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
  } = confirmation;

  const closeUnlessBusy = useCallback(() => {
    if (!isBusy) {
      onClose();
    }
  }, [isBusy, onClose]);
  useOverlay(closeUnlessBusy);

  async function runAction() {
    setIsBusy(true);
    try {
      await confirmation.onConfirm();
    } finally {
      onClose();
    }
  }

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      onAccessibilityEscape={closeUnlessBusy}
      entering={ENTERING_ANIMATION}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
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
              onPress={runAction}
            />
            <Button
              variant="secondary"
              label={cancelLabel}
              isDisabled={isBusy}
              onPress={onClose}
            />
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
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
