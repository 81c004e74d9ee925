import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import {
  RADIUS,
  SPACING,
  type ForegroundColor,
  type Theme,
} from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

type TileVariant = 'plain' | 'primary' | 'warning';

const FOREGROUND_COLORS: Record<TileVariant, ForegroundColor> = {
  plain: 'primary',
  primary: 'onAccent',
  warning: 'warning',
};
const ICON_SIZE = 26;
/** Tiles share one row, so their labels have no room to double in size. */
const MAX_LABEL_SCALE = 1.2;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: TileVariant;
  isBusy?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  variant = 'plain',
  isBusy = false,
}: ActionTileProps) {
  const styles = useThemedStyles(createStyles);
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, styles[variant]]}
    >
      <View aria-hidden style={styles.icon}>
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon name={icon} color={color} size={ICON_SIZE} />
        )}
      </View>
      <AppText
        variant="pill"
        color={color}
        isCentered
        maxFontScale={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, tints }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.tiny,
      paddingHorizontal: SPACING.tiny,
      paddingVertical: 14,
      borderRadius: RADIUS.card,
    },
    icon: { height: ICON_SIZE, justifyContent: 'center' },
    plain: { backgroundColor: colors.surface },
    primary: { justifyContent: 'center', backgroundColor: colors.accent },
    warning: { justifyContent: 'center', backgroundColor: tints.warning },
  });
