import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';

export function ConfirmationCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const digits = [...code];
  return (
    // The spaces make a screen reader speak single digits instead of one number.
    <View
      accessible
      role="img"
      aria-label={t('pairing.compare.code', { digits: digits.join(' ') })}
      style={styles.code}
    >
      {digits.map((digit, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === digits.length / 2 && styles.groupStart,
          ]}
        >
          <AppText variant="title">{digit}</AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    code: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    cell: {
      flex: 1,
      maxWidth: 50,
      alignItems: 'center',
      paddingVertical: 14,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    groupStart: { marginStart: 10 },
  });
