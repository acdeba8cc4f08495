import { findText, openScreen, pressButton } from '../../../e2e/support/actions';
import { callApi, getDate } from '../../../e2e/support/api';
import { createTimer } from '../../../src/utils/timer';
import { listRecordRoutes, listRoutes, type RoleScreens, type Scene } from './specs';

const SPREADSHEET = [
  'email,date,start,end,break_min,kind,contract,quantity',
  `diego@example.com,${getDate(-40)},08:00,17:00,60,,AUR-01,`,
  `rafel@example.com,${getDate(-40)},07:00,16:00,60,,VID-03,`,
  `conceicao@example.com,${getDate(-40)},13:00,18:00,0,piecework,TSU-12,8`,
  `ana@example.com,${getDate(-39)},8.30,12:30,30,,Boa Vista,`,
  `ana@example.com,${getDate(-38)},08:00,12:30,30,,MBV-07,`,
].join('\n');

async function selectUnflagged({ page, texts }: Scene): Promise<void> {
  await pressButton(page, texts.timesheets.review.selectUnflagged);
}

async function openRejectSheet({ page, texts }: Scene): Promise<void> {
  await pressButton(page, texts.timesheets.review.reject);
}

async function openStatusFilter({ page, texts }: Scene): Promise<void> {
  await pressButton(page, new RegExp(`^${texts.timesheets.filters.pending}`));
}

async function openPeriodFilter({ page, texts }: Scene): Promise<void> {
  await pressButton(page, texts.common.period.label);
}

/** Only previews the file, so nothing is stored. */
async function pickFile({ page, texts }: Scene, content: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, texts.imports.pickFile);
  const file = { name: 'horas-da-equipe.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

async function openFilledForm({ page, member }: Scene): Promise<void> {
  const [entry] = (await callApi(member, 'GET', '/time-entries?status=pending')).results;
  const { order_id, contract_id } = entry;
  const notes = 'Troca dos disjuntores do bloco B e teste de carga.';
  const prefill = { end: '15:00', break_min: 60, order_id, contract_id, notes };
  await openScreen(page, 'TimeEntryEditor', { prefill });
}

async function submitInvalidForm({ page, texts }: Scene): Promise<void> {
  const prefill = { start: '22:00', end: '06:00', break_min: 45, kind: 'piecework' };
  await openScreen(page, 'TimeEntryEditor', { prefill });
  await pressButton(page, texts.common.save);
}

/** Queues an entry that overlaps a stored one, so the server refuses it and stores nothing. */
async function queueOverlappingEntry({ page, member, texts }: Scene): Promise<void> {
  const [{ date, start, end }] = (await callApi(member, 'GET', '/time-entries')).results;
  await openScreen(page, 'TimeEntryEditor', { prefill: { date, start, end } });
  await page.context().setOffline(true);
  await findText(page, texts.common.offline.banner).waitFor();
  await pressButton(page, texts.common.save);
  await findText(page, texts.timesheets.queue.title).waitFor();
  await page.context().setOffline(false);
  await findText(page, texts.timesheets.queue.states.failed).waitFor();
  await findText(page, texts.timesheets.form.queued).waitFor({ state: 'hidden' });
}

/** Stores a timer that started `elapsedMinutes` ago, and restarts the app, which opens on Home. */
async function restoreTimer({ page, member }: Scene, elapsedMinutes: number): Promise<void> {
  const { member_id: memberId } = await callApi(member, 'GET', '/me');
  const context = {
    label: 'Condomínio Aurora · OS 1',
    orderId: null,
    contractId: null,
    plannedEndAt: null,
  };
  const timer = createTimer('sample-timer', context, Date.now() - elapsedMinutes * 60_000);
  const item = { key: `@prumo/timer:v1:${memberId}`, value: JSON.stringify(timer) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  await page.reload();
  await page.getByRole('timer').waitFor();
}

async function pauseTimer({ page, texts }: Scene): Promise<void> {
  await pressButton(page, texts.timer.pause);
}

export const hours: RoleScreens = {
  admin: [
    ...listRoutes('HomeTab', 'HoursTab', 'MoreTab', 'WeekSheet', 'TimeEntries', 'TimeEntryEditor'),
    { route: 'HoursTab', step: { name: 'selection', run: selectUnflagged } },
    { route: 'HoursTab', step: { name: 'status-filter', run: openStatusFilter } },
    { route: 'HoursTab', step: { name: 'period-filter', run: openPeriodFilter } },
    ...listRecordRoutes('/time-entries?status=pending', 'TimeEntryDetail'),
    {
      route: 'TimeEntryDetail',
      listPath: '/time-entries?status=pending',
      step: { name: 'reject', run: openRejectSheet },
    },
    ...listRoutes('Notifications', 'Announcements', 'AnnouncementEditor'),
    ...listRecordRoutes('/announcements', 'AnnouncementDetail'),
    ...listRecordRoutes('/time-entries/imports', 'ImportDetail'),
    ...listRoutes('Imports'),
    { route: 'Imports', step: { name: 'preview', run: (scene) => pickFile(scene, SPREADSHEET) } },
    { route: 'Imports', step: { name: 'refused', run: (scene) => pickFile(scene, 'nome,horas') } },
  ],
  staff: [
    ...listRoutes('HomeTab', 'HoursTab', 'MoreTab', 'NotificationSettings'),
    ...listRecordRoutes('/time-entries?status=approved', 'TimeEntryDetail'),
  ],
  provider: [
    ...listRoutes('HomeTab', 'HoursTab', 'MoreTab', 'TimeEntryEditor'),
    ...listRecordRoutes('/time-entries?status=rejected', 'TimeEntryDetail'),
    ...listRoutes('Notifications', 'Announcements'),
    { route: 'HoursTab', step: { name: 'filled-form', run: openFilledForm } },
    { route: 'HoursTab', step: { name: 'form-errors', run: submitInvalidForm } },
    // The remaining steps leave state on the device, so they come last.
    { route: 'HomeTab', step: { name: 'timer-running', run: (scene) => restoreTimer(scene, 161) } },
    { route: 'HomeTab', step: { name: 'timer-paused', run: pauseTimer } },
    {
      route: 'HomeTab',
      step: { name: 'timer-over-limit', run: (scene) => restoreTimer(scene, 17 * 60) },
    },
    { route: 'HoursTab', step: { name: 'refused-entry', run: queueOverlappingEntry } },
  ],
};
