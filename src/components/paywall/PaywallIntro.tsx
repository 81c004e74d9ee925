import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { UnlockIllustration } from '../illustrations/UnlockIllustration';

const FEATURES = [
  { name: 'prompts', icon: 'monitor-lock' },
  { name: 'password', icon: 'shield-lock-outline' },
  { name: 'anywhere', icon: 'cloud-outline' },
] as const;

export function PaywallIntro({ hasFeatureList }: { hasFeatureList: boolean }) {
  const { t } = useTranslation();

  const hasDevices = useAppSelector(state => state.devices.length > 0);
  const title = t(hasDevices ? 'paywall.returningTitle' : 'paywall.title');
  useAnnouncement(title);

  return (
    <View style={styles.intro}>
      <View style={styles.hero}>
        <UnlockIllustration />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {t(hasDevices ? 'paywall.returningSubtitle' : 'paywall.subtitle')}
        </AppText>
      </View>
      {hasFeatureList && (
        <View style={styles.features}>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <IconBadge size="small" icon={icon} />
              <AppText>{t(`paywall.features.${name}`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: SPACING.screen },
  hero: { alignItems: 'center', gap: SPACING.tiny },
  title: { marginTop: SPACING.small },
  features: { gap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
