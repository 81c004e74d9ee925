import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { layoutStyles } from './layoutStyles';

interface StackScreenProps extends PropsWithChildren {
  /** Buttons at the bottom. They scroll with the content when it overflows. */
  footer?: ReactNode;
  hasHeader?: boolean;
}

/** The frame of a full screen: it scrolls, and stays clear of the safe-area insets and the keyboard. */
export function StackScreen({
  footer,
  hasHeader = true,
  children,
}: StackScreenProps) {
  const { colors } = useTheme();
  const { phone } = useServices();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const topInset = hasHeader ? 0 : insets.top;

  return (
    <KeyboardAvoidingView
      // Android's edge-to-edge window does not resize for the keyboard.
      enabled={phone.platform === 'android'}
      behavior="padding"
      keyboardVerticalOffset={hasHeader ? headerHeight : 0}
      style={[
        layoutStyles.fill,
        {
          paddingTop: topInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      <ScrollView
        // On iOS this also scrolls the focused field into view, which KeyboardAvoidingView does not.
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.scrollContent,
          layoutStyles.sections,
          {
            paddingBottom: Math.max(insets.bottom, SPACING.gap) + SPACING.small,
          },
        ]}
      >
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', gap: SPACING.gap },
});
