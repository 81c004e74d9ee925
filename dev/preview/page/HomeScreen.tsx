import { Button } from './Button';
import { Icon } from './Icon';
import type { PreviewPhone } from './previewPhone';

function AppIcon() {
  return (
    <span className="app-icon">
      <Icon name="lock-open-variant-outline" />
    </span>
  );
}

/** What the phone shows while the app is closed. */
export function HomeScreen({ phone }: { phone: PreviewPhone }) {
  const { notificationReqId } = phone;
  const { snapshot } = phone.fakes.surfaces;
  const defaultDevice = snapshot?.devices.find(
    device => device.id === snapshot.defaultDeviceId,
  );

  return (
    <div className="home-screen">
      {notificationReqId && (
        <button
          type="button"
          className="notification"
          onClick={() => phone.tapNotification(notificationReqId)}
        >
          <AppIcon />
          <span>
            <strong>Unlock request</strong>A computer is waiting for your
            approval.
          </span>
        </button>
      )}
      <section className="widget" aria-label="Widget">
        <h2>
          <Icon name="laptop" />
          {defaultDevice?.name ?? 'No computers yet'}
        </h2>
        <Button
          label="Unlock"
          icon="lock-open-variant-outline"
          variant="primary"
          onClick={() => phone.tapWidget('unlock')}
        />
        <Button
          label="Wake"
          icon="power"
          onClick={() => phone.tapWidget('wake')}
        />
      </section>
      <button
        type="button"
        className="launcher"
        onClick={() => {
          phone.isAppOpen = true;
        }}
      >
        <AppIcon />
        Unlatch
      </button>
    </div>
  );
}
