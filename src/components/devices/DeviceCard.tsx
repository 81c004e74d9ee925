import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useDeviceFootnote } from '../../hooks/useDeviceFootnote';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Device } from '../../types/device';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { ListGroup } from '../ListGroup';
import { Touchable } from '../Touchable';
import { ActionTile } from './ActionTile';
import { DeviceSummary } from './DeviceSummary';

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface DeviceCardProps {
  device: Device;
  onSwipeOpen(card: SwipeableRef): void;
}

export function DeviceCard({ device, onSwipeOpen }: DeviceCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const status = useDeviceStatus(device.id);
  const footnote = useDeviceFootnote(device);
  const { startUnlock, startWake } = useDeviceActions(device.id);
  const swipeable = useRef<SwipeableMethods>(null);
  const [areActionsVisible, setAreActionsVisible] = useState(false);

  const actions = [
    {
      name: 'wake',
      label: t('common.wake'),
      icon: 'power',
      variant: 'warning',
      run: startWake,
    },
    {
      name: 'unlockNow',
      label: t('common.unlockNow'),
      icon: 'lock-open-variant-outline',
      variant: 'primary',
      run: startUnlock,
    },
  ] as const;

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    actions.find(({ name }) => name === nativeEvent.actionName)?.run();
  }

  function renderActions() {
    return (
      <View aria-hidden={!areActionsVisible} style={styles.actions}>
        {actions.map(({ name, run, ...tileProps }) => (
          <ActionTile
            key={name}
            {...tileProps}
            onPress={() => {
              swipeable.current?.close();
              run();
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => {
        setAreActionsVisible(true);
        onSwipeOpen(swipeable);
      }}
      onSwipeableWillClose={() => setAreActionsVisible(false)}
      containerStyle={styles.swipeContainer}
      childrenContainerStyle={styles.cardBackground}
    >
      <Touchable
        aria-label={[
          device.name,
          t(`devices.status.${status}`),
          t(`common.mode.${device.mode}`),
          footnote.text,
        ].join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() =>
          navigation.navigate('DeviceDetail', { deviceId: device.id })
        }
      >
        <ListGroup>
          <DeviceSummary device={device} />
          <View style={styles.footer}>
            <IconLabel icon={footnote.icon} tone={footnote.tone}>
              {footnote.text}
            </IconLabel>
            <Icon name="chevron-right" size={20} />
          </View>
        </ListGroup>
      </Touchable>
    </Swipeable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    swipeContainer: { overflow: 'visible' },
    // Opaque, so that the actions do not show through the pressed card.
    cardBackground: {
      borderRadius: RADIUS.card - 2,
      backgroundColor: colors.background,
    },
    actions: {
      flexDirection: 'row',
      width: 192,
      gap: SPACING.small,
      paddingStart: SPACING.small,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.small,
      paddingVertical: SPACING.gap,
    },
  });
