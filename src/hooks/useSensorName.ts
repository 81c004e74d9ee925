import { useTranslation } from 'react-i18next';
import { useAppSelector } from './redux';

/** Returns the name of this phone's biometric sensor, for use inside a sentence. */
export function useSensorName(): string {
  const { t } = useTranslation();
  const sensor = useAppSelector(state => state.app.biometrics.sensor);
  return t(`common.sensor.${sensor}`);
}
