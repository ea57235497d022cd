import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { BILLING_BEHAVIORS, type BillingBehavior, type FakeBilling } from '../../FakeBilling';
import type { FakePush } from '../../FakePush';
import { OptionButtons } from './OptionButtons';

const PUSH_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export interface DeviceControlsProps {
  billing: FakeBilling;
  push: FakePush;
}

export function DeviceControls({ billing, push }: DeviceControlsProps): ReactElement {
  const [billingBehavior, setBillingBehavior] = useState(billing.getBehavior());
  const { permission, notifications } = useSyncExternalStore(push.subscribe, push.getState);

  function selectBillingBehavior(behavior: BillingBehavior): void {
    billing.setBehavior(behavior);
    setBillingBehavior(behavior);
  }

  return (
    <>
      <OptionButtons
        title="Purchases"
        options={BILLING_BEHAVIORS}
        value={billingBehavior}
        onSelect={selectBillingBehavior}
      />
      <OptionButtons
        title="Notification permission"
        options={PUSH_PERMISSIONS}
        value={permission}
        onSelect={(option) => push.setPermission(option)}
      />
      <section aria-label="Notifications">
        <h2>Notifications</h2>
        <button onClick={() => push.emitTestAlert()}>send a test alert</button>
        {notifications.map((notification) => (
          <button key={notification.id} className="notification" onClick={() => push.tapNotification(notification)}>
            <strong>{notification.title}</strong> {notification.body}
          </button>
        ))}
      </section>
    </>
  );
}
