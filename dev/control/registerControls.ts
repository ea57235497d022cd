import type { PhinServer } from '@phin/server/buildServer';
import { registerRoute } from '@phin/server/http/registerRoute';

import { TEST_LOGINS } from '../seed/testLogins';
import type { StandIns } from '../standIns';
import { resolveClockTarget } from './clockTargets';
import { updateControlsRoute, type ControlState } from './controlRoutes';

const INBOX_MESSAGE_COUNT = 8;

/** Adds the route behind the dev panel and the phone's dev menu. */
export function registerControls({ app, context }: PhinServer, { clock, mail, model, feed }: StandIns): void {
  let modelBehavior: ControlState['modelBehavior'] = 'normal';
  let feedBehavior: ControlState['feedBehavior'] = feed && 'live';

  registerRoute(app, updateControlsRoute, ({ body }) => {
    if (body.clockTarget)
      clock.setTime(resolveClockTarget(body.clockTarget, clock.getTime(), context.market.getHolidays()));
    if (body.modelBehavior) {
      modelBehavior = body.modelBehavior;
      model.setBehavior(modelBehavior);
    }
    if (body.feedBehavior && feed) {
      feedBehavior = body.feedBehavior;
      feed.setFrozen(feedBehavior === 'frozen');
    }
    const inbox = mail.listMessages().slice(0, INBOX_MESSAGE_COUNT);
    return { time: clock.getTime(), modelBehavior, feedBehavior, logins: Object.values(TEST_LOGINS), inbox };
  });
}
