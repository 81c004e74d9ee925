import { useTranslation } from 'react-i18next';
import { WidgetIllustration } from '../../components/illustrations/WidgetIllustration';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/redux';
import { useDevice } from '../../hooks/useDevice';
import { useSensorName } from '../../hooks/useSensorName';
import { selectDefaultDeviceId } from '../../store/selectors/deviceSelectors';

const SURFACES_BY_PLATFORM = {
  ios: [
    { name: 'iosWidget', icon: 'widgets-outline' },
    { name: 'controlCenter', icon: 'toggle-switch-outline' },
    { name: 'siri', icon: 'microphone-outline' },
    { name: 'shortcutsApp', icon: 'layers-outline' },
  ],
  android: [
    { name: 'androidWidget', icon: 'widgets-outline' },
    { name: 'quickSettings', icon: 'toggle-switch-outline' },
    { name: 'launcher', icon: 'gesture-tap-hold' },
    { name: 'assistant', icon: 'microphone-outline' },
  ],
} as const;

export function ShortcutsScreen() {
  const { t } = useTranslation();
  const { phone } = useServices();
  const sensor = useSensorName();
  const defaultDevice = useDevice(useAppSelector(selectDefaultDeviceId));
  return (
    <StackScreen>
      <StatusMessage
        graphic={<WidgetIllustration />}
        title={t('shortcuts.summary')}
        message={t('shortcuts.message', { sensor })}
      />
      <Section
        footnote={
          defaultDevice
            ? t('shortcuts.defaultDevice', { name: defaultDevice.name })
            : t('shortcuts.noDevice')
        }
      >
        <ListGroup>
          {SURFACES_BY_PLATFORM[phone.platform].map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`shortcuts.${name}.title`)}
              detail={t(`shortcuts.${name}.detail`)}
            />
          ))}
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
