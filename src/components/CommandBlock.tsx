import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Theme } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useTimeout } from '../hooks/useTimeout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const COPY_FEEDBACK_DURATION_MS = 2_000;

/** A command that the owner runs on the computer, with a Copy button. */
export function CommandBlock({ command }: { command: string }) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const styles = useThemedStyles(createStyles);
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : undefined);
  const resetFeedback = useCallback(() => setIsCopied(false), []);
  useTimeout(resetFeedback, isCopied ? COPY_FEEDBACK_DURATION_MS : null);

  function copyCommand() {
    phone.copyText(command);
    phone.triggerHaptic('selection');
    setIsCopied(true);
  }

  return (
    <View style={styles.block}>
      <AppText variant="code" style={styles.command}>
        {command}
      </AppText>
      <IconButton
        variant="plain"
        icon={isCopied ? 'check' : 'content-copy'}
        label={t('common.copyCommand', { command })}
        onPress={copyCommand}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    block: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: SPACING.gap,
      borderRadius: 12,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    command: { flex: 1, minWidth: 0, paddingVertical: SPACING.small },
  });
