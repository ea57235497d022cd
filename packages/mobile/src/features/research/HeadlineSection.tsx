import { Fragment, type ReactElement } from 'react';

import { Divider, Section, type Action } from '../../ui';
import { NewsRow, useHeadlines } from '../news';

interface HeadlineSectionProps {
  title: string;
  count: number;
  /** Without it, the headlines are of the whole market. */
  symbol?: string;
  action?: Action;
}

export function HeadlineSection({ title, count, symbol, action }: HeadlineSectionProps): ReactElement | null {
  const { data: items = [] } = useHeadlines({ symbol, count });
  if (items.length === 0) return null;
  return (
    <Section title={title} action={action}>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <NewsRow item={item} />
        </Fragment>
      ))}
    </Section>
  );
}
