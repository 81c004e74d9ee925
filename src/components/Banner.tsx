import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface BannerProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: BannerAction;
  /** Adds a Dismiss button. */
  onDismiss?(): void;
}

export function Banner({
  title,
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  onDismiss,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { isTextOnly } = useLayoutMetrics();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <View style={styles.row}>
        {!isTextOnly && <Icon name={icon} color={tone} />}
        <View style={styles.content}>
          <View accessible role="alert" style={styles.texts}>
            <AppText
              variant="rowTitle"
              style={onDismiss && styles.dismissibleTitle}
            >
              {title}
            </AppText>
            <AppText variant="detail" color="muted">
              {message}
            </AppText>
          </View>
          {action && (
            <View style={layoutStyles.inlineAction}>
              <TextButton tone={tone} {...action} />
            </View>
          )}
        </View>
      </View>
      {children}
      {onDismiss && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={() => onDismiss()}
          style={styles.dismissButton}
        >
          <Icon name="close" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', gap: SPACING.gap },
  content: { flex: 1 },
  texts: { gap: 2 },
  dismissibleTitle: { paddingEnd: SPACING.section },
  dismissButton: {
    position: 'absolute',
    top: SPACING.tiny,
    end: SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
