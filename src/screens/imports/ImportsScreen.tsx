import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from '../../components/feedback/OfflineHint';
import { ImportHistoryRow } from '../../components/imports/ImportHistoryRow';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { TemplateRow } from '../../components/imports/TemplateRow';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Column, Row } from '../../components/ui/Stack';
import { StatusPill } from '../../components/ui/StatusPill';
import { useImports } from '../../hooks/imports/useImports';
import { useImportUpload } from '../../hooks/imports/useImportUpload';
import { useIsOnline } from '../../hooks/useIsOnline';

const SOURCE_NAMES = ['Excel', 'CSV', 'Clockify', 'Toggl', 'Kimai'];

export function ImportsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useImports();
  const upload = useImportUpload();
  if (upload.selection) return <ImportPreview upload={upload} selection={upload.selection} />;

  const header = (
    <>
      <HeroCard>
        <Column gap="xs">
          <AppText variant="figure" role="heading">
            {t('imports.intro.title')}
          </AppText>
          <AppText color="textSecondary">{t('imports.intro.message')}</AppText>
        </Column>
        <Row gap="sm" wrap>
          {SOURCE_NAMES.map((name) => (
            <StatusPill key={name} label={name} tone="brand" />
          ))}
        </Row>
        <AppText variant="secondary">{t('imports.intro.limits')}</AppText>
      </HeroCard>
      <ListCard>
        <TemplateRow />
      </ListCard>
      {Boolean(query.data?.length) && <SectionHeading title={t('imports.history')} />}
    </>
  );
  const footer = (
    <>
      <Button
        label={t('imports.pickFile')}
        icon={Upload}
        disabled={!isOnline}
        onPress={upload.pickFile}
      />
      <OfflineHint />
    </>
  );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <PagedList
        query={query}
        header={header}
        renderRow={(record) => <ImportHistoryRow record={record} />}
        empty={{
          icon: History,
          tone: 'neutral',
          title: t('imports.empty.title'),
          message: t('imports.empty.message'),
        }}
      />
    </Screen>
  );
}
