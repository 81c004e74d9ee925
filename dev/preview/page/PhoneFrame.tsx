import type { NetworkType } from '../../../src/services/networkService';
import { APP_PAGE_PATH } from '../previewProtocol';
import { HomeScreen } from './HomeScreen';
import { Icon, type IconName } from './Icon';
import type { PreviewPhone } from './previewPhone';

const NETWORK_ICONS: Record<NetworkType, IconName> = {
  wifi: 'wifi',
  cellular: 'signal-cellular-3',
  other: 'vpn',
  none: 'airplane',
};

export function PhoneFrame({ phone }: { phone: PreviewPhone }) {
  return (
    <section className="phone" aria-label="Phone">
      <div className="status-bar" aria-hidden>
        <time>{new Date().toLocaleTimeString([], { timeStyle: 'short' })}</time>
        <Icon name={NETWORK_ICONS[phone.fakes.network.type]} />
        <Icon name="battery" />
      </div>
      <div className="phone-screen">
        {phone.isAppOpen ? (
          <iframe title="Unlatch app" src={APP_PAGE_PATH} />
        ) : (
          <HomeScreen phone={phone} />
        )}
        {phone.toastMessage && (
          <p className="toast" role="status">
            {phone.toastMessage}
          </p>
        )}
        {phone.isPromptVisible && (
          <div className="biometric-prompt" role="dialog" aria-label="Face ID">
            <p>
              <Icon name="face-recognition" />
              Face ID
            </p>
          </div>
        )}
      </div>
    </section>
  );
}
