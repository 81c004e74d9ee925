import type { PermissionStatus } from '../../../src/services/permissionService';
import { Button } from './Button';
import type { PreviewPhone } from './previewPhone';
import { Select } from './Select';

const PERMISSION_OPTIONS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  blocked: 'Denied',
};

export function PhonePanel({ phone }: { phone: PreviewPhone }) {
  const { billing, network, permissions } = phone.fakes;

  /** The owner changes permissions and subscriptions outside the app, then returns to it. */
  function changeInBackground(applyChange: () => void): void {
    phone.fakes.phone.setForeground(false);
    applyChange();
    phone.fakes.phone.setForeground(true);
  }

  return (
    <section className="card" aria-label="Simulated phone">
      <header>
        <h2>Simulated phone</h2>
        <Button
          label={phone.isAppOpen ? 'Close app and show widget' : 'Open app'}
          icon={phone.isAppOpen ? 'widgets-outline' : 'cellphone'}
          variant="plain"
          onClick={() => {
            phone.isAppOpen = !phone.isAppOpen;
          }}
        />
      </header>
      <div className="select-grid">
        <Select
          label="Face ID"
          value={phone.biometricOutcome}
          options={{
            granted: 'Recognizes you',
            dismissed: 'Is dismissed',
            lockedOut: 'Locks out',
            unavailable: 'Is unavailable',
          }}
          onChange={outcome => {
            phone.biometricOutcome = outcome;
          }}
        />
        <Select
          label="Network"
          value={network.type}
          options={{
            wifi: 'Same Wi-Fi',
            other: 'VPN',
            cellular: 'Cellular',
            none: 'Offline',
          }}
          onChange={type => network.setType(type)}
        />
        <Select
          label="Subscription"
          value={billing.entitlement.plan}
          options={{
            none: 'None',
            trial: 'Free trial',
            monthly: 'Monthly',
            yearly: 'Yearly',
          }}
          onChange={plan =>
            changeInBackground(() =>
              plan === 'none'
                ? billing.expireSubscription()
                : billing.activateSubscription(plan),
            )
          }
        />
        <Select
          label="Camera points at"
          value={phone.cameraTarget}
          options={{
            computer: 'The dev computer',
            foreignCode: 'Another QR code',
            nothing: 'Nothing',
          }}
          onChange={target => {
            phone.cameraTarget = target;
          }}
        />
        {(['camera', 'notifications'] as const).map(name => (
          <Select
            key={name}
            label={name === 'camera' ? 'Camera access' : 'Notifications'}
            value={permissions.statuses[name]}
            options={PERMISSION_OPTIONS}
            onChange={status =>
              changeInBackground(() => {
                permissions.statuses[name] = status;
              })
            }
          />
        ))}
      </div>
    </section>
  );
}
