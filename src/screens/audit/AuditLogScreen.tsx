import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditRow } from '../../components/audit/AuditRow';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { MemberPicker } from '../../components/pickers/MemberPicker';
import { PeriodPicker } from '../../components/pickers/PeriodPicker';
import { Picker } from '../../components/pickers/Picker';
import { ChipRow } from '../../components/ui/Chip';
import { IconBadge } from '../../components/ui/IconBadge';
import { AUDITED_ENTITIES, useAuditLogs } from '../../hooks/audit/useAuditLogs';
import { useDayGrouping } from '../../hooks/useDayGrouping';
import type { Period } from '../../utils/dates';
import { ENTITY_ICONS } from '../../utils/entityIcons';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [memberId, setMemberId] = useState<string | null>(null);
  const [selectedEntity, setSelectedEntity] = useState<string | null>(null);
  const [period, setPeriod] = useState<Period | null>(null);
  const query = useAuditLogs({
    member_id: memberId ?? undefined,
    entity: AUDITED_ENTITIES.find((entity) => entity === selectedEntity),
    ...period,
  });
  const grouping = useDayGrouping('at');
  const entityOptions = AUDITED_ENTITIES.map((entity) => ({
    id: entity,
    title: t(`audit.entities.${entity}`),
    leading: <IconBadge icon={ENTITY_ICONS[entity]} />,
  })).sort((first, second) => first.title.localeCompare(second.title));

  function clearFilters(): void {
    setMemberId(null);
    setSelectedEntity(null);
    setPeriod(null);
  }

  const toolbar = (
    <ChipRow>
      <MemberPicker variant="chip" value={memberId} onChange={setMemberId} />
      <Picker
        variant="chip"
        label={t('audit.entity')}
        options={entityOptions}
        value={selectedEntity}
        onChange={setSelectedEntity}
      />
      <PeriodPicker value={period} onChange={setPeriod} onClear={() => setPeriod(null)} />
    </ChipRow>
  );
  return (
    <Screen title={t('audit.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        grouping={grouping}
        renderRow={(row) => <AuditRow row={row} />}
        empty={{
          icon: ScrollText,
          title: t('audit.empty.title'),
          message: t('audit.empty.message'),
        }}
        onClearFilters={memberId || selectedEntity || period ? clearFilters : undefined}
      />
    </Screen>
  );
}
