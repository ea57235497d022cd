import { Alert, DevSettings } from 'react-native';

import { formatDateTime } from '@phin/core';

import {
  CLOCK_TARGETS,
  FEED_BEHAVIORS,
  MODEL_BEHAVIORS,
  type ControlChange,
  type ControlState,
} from '../control/controlRoutes';
import { BILLING_BEHAVIORS, type FakeBilling } from '../FakeBilling';
import type { FakePush } from '../FakePush';

interface StandIns {
  billing: FakeBilling;
  push: FakePush;
  updateServer: (change?: ControlChange) => Promise<ControlState>;
}

/** The menu has no submenus or check marks, so a switch advances through its values. */
function getNextValue<Value>(values: readonly [Value, ...Value[]], currentValue: Value): Value {
  return values[values.indexOf(currentValue) + 1] ?? values[0];
}

/** Adds an item that shows the result of `runAction`, or its error, in a dialog. */
function addReportingItem(title: string, runAction: () => string | Promise<string>): void {
  DevSettings.addMenuItem(title, () => {
    void Promise.resolve(runAction())
      .catch(String)
      .then((message) => Alert.alert(title, message));
  });
}

function addServerItems(updateServer: StandIns['updateServer']): void {
  addReportingItem('Show test logins', async () => {
    const { logins } = await updateServer();
    return logins.map(({ email, description }) => `${email}: ${description}`).join('\n');
  });
  addReportingItem('Show inbox', async () => {
    const { inbox } = await updateServer();
    return inbox.map(({ to, subject, code }) => `${to}: ${code ?? subject}`).join('\n') || 'Empty';
  });
  addReportingItem('Switch model behavior', async () => {
    const { modelBehavior } = await updateServer();
    return (await updateServer({ modelBehavior: getNextValue(MODEL_BEHAVIORS, modelBehavior) })).modelBehavior;
  });
  addReportingItem('Switch feed behavior', async () => {
    const { feedBehavior } = await updateServer();
    if (feedBehavior === null) return 'Imported data has no feed';
    return String((await updateServer({ feedBehavior: getNextValue(FEED_BEHAVIORS, feedBehavior) })).feedBehavior);
  });
  for (const clockTarget of CLOCK_TARGETS) {
    addReportingItem(`Set the clock to the ${clockTarget}`, async () => {
      const { time } = await updateServer({ clockTarget });
      return formatDateTime(time, 'en');
    });
  }
}

export function addDevMenuItems({ billing, push, updateServer }: StandIns): void {
  addServerItems(updateServer);
  addReportingItem('Switch purchase behavior', () => {
    billing.setBehavior(getNextValue(BILLING_BEHAVIORS, billing.getBehavior()));
    return billing.getBehavior();
  });
  addReportingItem('Switch notification permission', () => {
    push.setPermission(getNextValue(['denied', 'granted', 'undetermined'], push.getState().permission));
    return push.getState().permission;
  });
  DevSettings.addMenuItem('Renew VIP', () => void billing.renewSubscription());
  DevSettings.addMenuItem('Emit a test alert', () => push.emitTestAlert());
}
