import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';

type Props = { customer: string; description: string; children: ReactNode };

/** The top of an order or a customer request. `children` is its status. */
export function OrderHeading({ customer, description, children }: Props) {
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        {children}
      </Row>
      <AppText variant="title" role="heading">
        {customer}
      </AppText>
      {description ? (
        <AppText color="textSecondary" selectable>
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}
