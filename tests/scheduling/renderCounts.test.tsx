import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler as MockProfiler, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import type { Me } from '../../src/api/types';
import { TimeGrid } from '../../src/components/calendar/TimeGrid';
import { FeedbackProvider } from '../../src/components/feedback/FeedbackProvider';
import { TimerCard } from '../../src/components/timer/TimerCard';
import { AppText } from '../../src/components/ui/AppText';
import type { DragHandlers } from '../../src/hooks/calendar/useShiftDrag';
import { MeContext } from '../../src/hooks/session/useMe';
import { RuntimeContext, type Runtime } from '../../src/runtime';
import { createStore } from '../../src/state/store';
import { updateTimer } from '../../src/state/timerStorage';
import { HOUR_HEIGHT, layoutBlocks, type GridColumn } from '../../src/utils/calendarLayout';
import type { Shift } from '../../src/utils/shifts';
import { createTimer } from '../../src/utils/timer';
import { setLanguage } from '../support/language';

const mockOnRender = jest.fn();

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
// Each text gets a Profiler whose id is the text, so a render names what it touched.
jest.mock('../../src/components/ui/AppText', () => {
  const { AppText: ActualText } = jest.requireActual('../../src/components/ui/AppText');
  return {
    AppText: (props: ComponentProps<typeof AppText>) => (
      <MockProfiler id={String(props.children)} onRender={mockOnRender}>
        <ActualText {...props} />
      </MockProfiler>
    ),
  };
});

const DATE = '2026-03-04';
const ME = { role: 'staff', member_id: 'julia', tenant: { time_zone: 'UTC' } } as Me;
const RUNTIME = {
  services: { haptics: { play: jest.fn() } },
  api: { request: () => new Promise(() => {}) },
} as unknown as Runtime;
const GRAB_POINT = { x: 10, y: 9 * HOUR_HEIGHT };

function listRenderedTexts(): string[] {
  return mockOnRender.mock.calls.map(([id]) => id);
}

function renderWithProviders(children: ReactNode): void {
  render(
    <RuntimeContext value={RUNTIME}>
      <Provider store={createStore({})}>
        <QueryClientProvider client={new QueryClient()}>
          <MeContext value={ME}>
            <GestureHandlerRootView>
              <FeedbackProvider>{children}</FeedbackProvider>
            </GestureHandlerRootView>
          </MeContext>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>,
  );
}

function buildColumn(index: number): GridColumn {
  const title = `Technician ${index}`;
  const shift = {
    id: `shift-${index}`,
    member_id: title,
    member_name: title,
    location: { name: `Site ${index}` },
    date: DATE,
    start: '09:00',
    end: '10:00',
  } as Shift;
  const blocks = layoutBlocks([shift], DATE);
  return { key: title, title, date: DATE, owner: { member_id: title }, blocks };
}

const COLUMNS = Array.from({ length: 50 }, (_, index) => buildColumn(index));

function renderGrid(): void {
  renderWithProviders(
    <TimeGrid
      columns={COLUMNS}
      grouping="member"
      minColumnWidth={104}
      isLoading={false}
      renderHeader={({ title }) => <AppText>{title}</AppText>}
      createButton={null}
    />,
  );
  const gridView = screen.UNSAFE_getByType(TimeGrid).findByType(View);
  fireEvent(gridView, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
}

/** Starts a drag of the first shift, and returns a function that moves it down by `minutes`. */
function startDrag(): (minutes: number) => void {
  renderGrid();
  const block = COLUMNS[0]!.blocks[0]!;
  const handlers: DragHandlers = screen.UNSAFE_getByProps({ block }).props.dragHandlers;
  act(() => handlers.start(block.shift, 0, GRAB_POINT, GRAB_POINT));
  mockOnRender.mockClear();
  return (minutes) =>
    act(() => handlers.move({ ...GRAB_POINT, y: GRAB_POINT.y + (minutes / 60) * HOUR_HEIGHT }));
}

beforeAll(() => setLanguage('en'));
beforeEach(() => jest.useFakeTimers({ now: Date.parse(`${DATE}T08:00Z`) }));

test('a timer tick re-renders only the elapsed time', async () => {
  const context = { label: 'Site 0', orderId: null, contractId: null, plannedEndAt: null };
  await updateTimer(ME.member_id, () => createTimer('timer', context, Date.now()));
  renderWithProviders(<TimerCard />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  mockOnRender.mockClear();

  act(() => jest.advanceTimersByTime(1_000));

  expect(listRenderedTexts()).toEqual(['00:00:01']);
});

test('a drag to the next slot re-renders only the preview and the banner', () => {
  const dragBy = startDrag();

  dragBy(15);

  expect(listRenderedTexts()).toEqual([
    'Site 0',
    '09:15–10:15',
    expect.stringMatching(/^Today.*09:15–10:15$/),
    expect.stringMatching(/^Drop/),
  ]);
});

test('a drag within one slot re-renders nothing', () => {
  const dragBy = startDrag();

  dragBy(5);

  expect(listRenderedTexts()).toEqual([]);
});

test('a grid of 50 technicians mounts only the columns near the viewport', () => {
  renderGrid();

  expect(screen.getAllByText(/^Site/)).toHaveLength(7);
});
