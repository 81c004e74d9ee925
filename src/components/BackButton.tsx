import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Replaces the native back button, whose accessible name ignores the app's language setting. */
export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useServices();
  return (
    <Touchable
      aria-label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={styles.button}
    >
      {phone.platform === 'ios' ? (
        <Icon name="chevron-left" color="primary" size={32} />
      ) : (
        <Icon name="arrow-left" color="text" size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
