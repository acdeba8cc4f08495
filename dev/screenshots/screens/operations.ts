import type { Page } from '@playwright/test';

import { chooseOption, findButton, findText, pressButton } from '../../../e2e/support/actions';
import { HOUR_HEIGHT } from '../../../src/utils/calendarLayout';
import { listRecordRoutes, listRoutes, type RoleScreens, type ScreenSpec } from './specs';

type Steps = Record<string, NonNullable<ScreenSpec['step']>['run']>;

const STARTED_ORDERS = '/service-orders?status=in_progress';
const NEW_REQUESTS = '/customer-requests?status=new';

function listSteps(screen: ScreenSpec, steps: Steps): ScreenSpec[] {
  return Object.entries(steps).map(([name, run]) => ({ ...screen, step: { name, run } }));
}

async function openPicker(page: Page, label: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
}

/** Holds Ana's morning shift over her afternoon one, where a drop is refused. */
async function dragOntoConflict(page: Page, hint: string): Promise<void> {
  const box = (await findButton(page, /^Ana Lima.*09:00/).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + HOUR_HEIGHT / 4];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await findText(page, hint).waitFor();
  await page.mouse.move(x, y + 3 * HOUR_HEIGHT, { steps: 4 });
}

const CALENDAR_VIEWS: Steps = {
  month: ({ page, texts }) => chooseOption(page, texts.calendar.views.month),
  'next-week': async ({ page, texts }) => {
    await chooseOption(page, texts.calendar.views.week);
    await pressButton(page, texts.common.period.next);
  },
};

const DISPATCH_STEPS: Steps = {
  'technician-week': async (scene) => {
    await CALENDAR_VIEWS['next-week']!(scene);
    await findText(scene.page, 'Ana Lima').click();
  },
  'by-location': ({ page, texts }) => pressButton(page, texts.calendar.groupings.member),
  'conflicting-drag': ({ page, texts }) => dragOntoConflict(page, texts.calendar.drag.hint),
  'refused-drop': async ({ page, texts }) => {
    await page.mouse.up();
    await dragOntoConflict(page, texts.calendar.drag.hint);
    await page.mouse.up();
    await findText(page, texts.calendar.drag.failed).waitFor();
  },
};

// A step that leaves a dialog open or a form changed comes last for its role.
export const operations: RoleScreens = {
  admin: [
    ...listRoutes('CalendarTab', 'StockItemEditor'),
    ...listSteps({ route: 'CalendarTab' }, { ...CALENDAR_VIEWS, ...DISPATCH_STEPS }),
    ...listRecordRoutes('/locations', 'LocationEditor'),
    ...listRecordRoutes('/shifts?upcoming=true', 'ShiftEditor'),
    ...listRecordRoutes('/service-orders?status=new', 'OrderDetail'),
    ...listRecordRoutes('/customer-requests?status=closed', 'CustomerRequestDetail'),
    ...listSteps(
      { route: 'StockMovementEditor', params: { type: 'out' } },
      {
        overdraw: async ({ page, texts }) => {
          await openPicker(page, texts.warehouse.item);
          await chooseOption(page, /Disjuntor/);
          await page.getByRole('textbox', { name: texts.warehouse.fields.quantity }).fill('5');
        },
      },
    ),
  ],
  staff: [
    ...listRoutes('OrdersTab', 'OrderEditor', 'ShiftEditor'),
    ...listRecordRoutes(STARTED_ORDERS, 'OrderDetail'),
    ...listSteps(
      { route: 'OrderDetail', listPath: STARTED_ORDERS },
      {
        cancel: async ({ page, texts }) => {
          await pressButton(page, texts.common.moreActions);
          await pressButton(page, texts.orders.cancel.action);
        },
      },
    ),
    ...listRoutes('CustomerRequests', 'CustomerRequestEditor'),
    ...listRecordRoutes(NEW_REQUESTS, 'CustomerRequestDetail'),
    ...listSteps(
      { route: 'CustomerRequestDetail', listPath: NEW_REQUESTS },
      { close: ({ page, texts }) => pressButton(page, texts.requests.close.action) },
    ),
    ...listRecordRoutes('/shifts', 'ShiftDetail'),
    ...listRoutes('Locations', 'LocationEditor', 'StockItems', 'StockRequests'),
    ...listSteps(
      { route: 'StockRequests' },
      { decline: ({ page, texts }) => pressButton(page, texts.warehouse.requests.decline.action) },
    ),
    ...listRecordRoutes('/locations', 'LocationDetail'),
    ...listRecordRoutes('/stock-items', 'StockItemDetail'),
    { route: 'StockMovementEditor', params: { type: 'out' } },
    ...listSteps(
      { route: 'ShiftEditor' },
      {
        errors: ({ page, texts }) => pressButton(page, texts.common.save),
        technicians: ({ page, texts }) => openPicker(page, texts.calendar.technician),
        orders: ({ page, texts }) => openPicker(page, texts.orders.order),
        repeat: async ({ page, texts }) => {
          await openPicker(page, texts.calendar.technician);
          await chooseOption(page, /Diego/);
          await page.getByRole('switch', { name: texts.calendar.repeat.label }).click();
          await findText(page, texts.calendar.repeat.until).scrollIntoViewIfNeeded();
        },
      },
    ),
  ],
  provider: [
    ...listRoutes('CalendarTab', 'OrdersTab', 'StockRequests', 'StockRequestEditor'),
    ...listSteps({ route: 'CalendarTab' }, CALENDAR_VIEWS),
    ...listRecordRoutes('/shifts', 'ShiftDetail'),
    ...listRecordRoutes('/stock-items', 'StockItemDetail'),
    ...listRecordRoutes(STARTED_ORDERS, 'OrderDetail'),
    ...listSteps(
      { route: 'OrderDetail', listPath: STARTED_ORDERS },
      {
        comment: ({ page, texts }) => pressButton(page, texts.orders.comments.add),
        complete: ({ page, texts }) => pressButton(page, texts.orders.complete.action),
      },
    ),
  ],
};
