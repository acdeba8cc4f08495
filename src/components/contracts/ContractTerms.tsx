import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatFullDate } from '../../utils/dateFormats';
import { formatCurrency, formatDecimal } from '../../utils/numbers';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';

type Props = { contract: Schemas['Contract'] };

export function ContractTerms({ contract: { piece_rate, markup_percent, closed_on } }: Props) {
  const { t } = useTranslation();
  if (!piece_rate && !markup_percent && !closed_on) return null;
  return (
    <ListCard>
      {piece_rate !== null && (
        <DetailRow label={t('contracts.fields.pieceRate')} value={formatCurrency(piece_rate)} />
      )}
      {markup_percent !== null && (
        <DetailRow
          label={t('contracts.fields.markup')}
          value={`${formatDecimal(markup_percent)}%`}
        />
      )}
      {closed_on !== null && (
        <DetailRow label={t('contracts.closedOn')} value={formatFullDate(closed_on)} />
      )}
    </ListCard>
  );
}
