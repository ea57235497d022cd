import type { ReactElement } from 'react';

import { formatDateTime } from '@phin/core';

import { CLOCK_TARGETS, FEED_BEHAVIORS, MODEL_BEHAVIORS } from '../../control/controlRoutes';
import { OptionButtons } from './OptionButtons';
import { useControls } from './useControls';

export function ServerControls(): ReactElement {
  const [state, sendChange] = useControls();
  if (!state) return <p>Waiting for the dev server…</p>;
  return (
    <>
      <section>
        <h2>Test logins</h2>
        {state.logins.map(({ email, description }) => (
          <p key={email}>
            <code>{email}</code> {description}
          </p>
        ))}
      </section>
      <section>
        <h2>Inbox</h2>
        {state.inbox.length === 0 && <p>Sign-in codes and alert emails appear here.</p>}
        {state.inbox.map(({ to, subject, code }, index) => (
          <p key={index}>
            <code>{code ?? subject}</code> {to}
          </p>
        ))}
      </section>
      <OptionButtons
        title={`Clock: ${formatDateTime(state.time, 'en')}`}
        options={CLOCK_TARGETS}
        onSelect={(clockTarget) => sendChange({ clockTarget })}
      />
      {state.feedBehavior && (
        <OptionButtons
          title="Price feed"
          options={FEED_BEHAVIORS}
          value={state.feedBehavior}
          onSelect={(feedBehavior) => sendChange({ feedBehavior })}
        />
      )}
      <OptionButtons
        title="Model"
        options={MODEL_BEHAVIORS}
        value={state.modelBehavior}
        onSelect={(modelBehavior) => sendChange({ modelBehavior })}
      />
    </>
  );
}
