import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Button } from '../../components/Button';
import {
  DeviceCard,
  type SwipeableRef,
} from '../../components/devices/DeviceCard';
import { DeviceListBanners } from '../../components/devices/DeviceListBanners';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { UnlockIllustration } from '../../components/illustrations/UnlockIllustration';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusMessage } from '../../components/StatusMessage';
import { TabScreen } from '../../components/TabScreen';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/redux';
import { usePresenceUpdates } from '../../hooks/usePresenceUpdates';
import { useSensorName } from '../../hooks/useSensorName';
import { selectOnlineCount } from '../../store/selectors/deviceSelectors';
import type { Device } from '../../types/device';

/** The number of cards that fill a large phone. */
const INITIAL_CARD_COUNT = 6;

export function DevicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sensor = useSensorName();
  const devices = useAppSelector(state => state.devices);
  const onlineCount = useAppSelector(selectOnlineCount);
  const lastOpenedCard = useRef<SwipeableRef>(null);
  usePresenceUpdates();

  function closeOtherCard(openedCard: SwipeableRef) {
    const previousCard = lastOpenedCard.current;
    if (previousCard !== openedCard) {
      previousCard?.current?.close();
    }
    lastOpenedCard.current = openedCard;
  }

  function renderDevice({ item }: ListRenderItemInfo<Device>) {
    return (
      <View style={styles.card}>
        <DeviceCard device={item} onSwipeOpen={closeOtherCard} />
      </View>
    );
  }

  const pairAction = {
    label: t('common.pairComputer'),
    onPress: () => navigation.navigate('PairingOptions', {}),
  };

  if (devices.length === 0) {
    return (
      <TabScreen title={t('devices.title')} subtitle={t('devices.subtitle')}>
        <ScrollView
          contentContainerStyle={[
            layoutStyles.column,
            layoutStyles.scrollContent,
            layoutStyles.centered,
            styles.emptyState,
          ]}
        >
          <StatusMessage
            graphic={<UnlockIllustration />}
            title={t('devices.empty.title')}
            message={t('devices.empty.message', { sensor })}
          />
          <Button icon="qrcode-scan" {...pairAction} />
        </ScrollView>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('devices.title')}
      subtitle={t('devices.summary', { count: devices.length, onlineCount })}
      action={<IconButton icon="plus" {...pairAction} />}
    >
      <FlatList
        data={devices}
        renderItem={renderDevice}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={DeviceListBanners}
        ListFooterComponent={
          <IconLabel icon="gesture-swipe-left">
            {t('devices.swipeHint')}
          </IconLabel>
        }
        ListFooterComponentStyle={styles.hint}
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.scrollContent,
        ]}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: SPACING.screen + SPACING.card },
  card: { marginBottom: SPACING.gap },
  hint: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACING.tiny,
  },
});
