import type { ReactElement } from 'react';

import { PaddedView, Text } from '../../ui';

export function Disclaimer({ text }: { text: string }): ReactElement {
  return (
    <PaddedView>
      <Text variant="secondary">{text}</Text>
    </PaddedView>
  );
}
