import { act, fireEvent, screen } from '@testing-library/react-native';

import { FormScreen } from '../../src/components/form/FormScreen';
import type { FormState } from '../../src/hooks/useForm';
import { mockHardwareBack } from '../support/hardwareBack';
import { setLanguage } from '../support/language';
import { renderStack } from '../support/renderStack';

function openEditor(state: Partial<FormState>) {
  const form = { submit: jest.fn(), isDirty: true, submitCount: 0, ...state } as FormState;
  const pressBack = mockHardwareBack();
  const { pushScreen } = renderStack(
    null,
    <FormScreen title="Contract" form={form}>
      {null}
    </FormScreen>,
  );
  pushScreen();
  return { pressBack };
}

beforeAll(() => setLanguage('en'));
beforeEach(() => jest.useFakeTimers());

test("Android's back button asks before discarding changes", () => {
  const { pressBack } = openEditor({});

  pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding the changes closes the editor', async () => {
  openEditor({});
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(screen.getByLabelText('Discard'));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByText('Contract')).toBeNull();
});

test("Android's back button leaves the editor open during a save", () => {
  const { pressBack } = openEditor({ isSubmitting: true });

  pressBack();

  expect(screen.getByText('Contract')).toBeOnTheScreen();
});
