import type { ComponentProps, ReactNode } from 'react';

import { useToday } from '../../hooks/session/useMe';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = {
  date: string;
  details: string;
  /** Undefined while the rate is unknown. */
  value: string | undefined;
  badge: ComponentProps<typeof IconBadge>;
  statusPill: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
};

/** The layout of a stored or queued entry that leads with its date instead of its person. */
export function DatedEntryRow({ date, details, value, badge, statusPill, ...rowProps }: Props) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={!isNarrow && <IconBadge {...badge} />}
      title={formatDayHeading(date, today)}
      subtitle={details}
      trailing={
        <>
          {value ? (
            <AppText variant="strong" tabular>
              {formatCurrency(value)}
            </AppText>
          ) : null}
          {statusPill}
        </>
      }
      {...rowProps}
    />
  );
}
