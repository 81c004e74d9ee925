import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BannerAction } from '../components/Banner';

export function usePairAgainAction(deviceId: string): BannerAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('common.pairAgain'),
    onPress: () =>
      navigation.navigate('PairingOptions', { deviceId }, { pop: true }),
  };
}
