import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { memo, Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { TextField, type TextFieldProps } from '../../src/components/form/TextField';
import { Button } from '../../src/components/ui/Button';
import { useForm } from '../../src/hooks/useForm';
import { requiredName } from '../../src/utils/validation';
import { renderKit } from '../support/kit';
import { setLanguage } from '../support/language';

const schema = z.object({ customer: requiredName, code: z.string() });
const recordRender = jest.fn();

// A Profiler reports each render of its parent, so it sits inside a shallow comparison of the props.
const ProfiledField = memo(function ProfiledField(props: TextFieldProps) {
  return (
    <Profiler id={props.label} onRender={(label) => recordRender(label)}>
      <TextField {...props} />
    </Profiler>
  );
});

function ContractFields() {
  const form = useForm({ schema, initialValues: { customer: '', code: '' }, onSubmit: jest.fn() });
  return (
    <>
      <ProfiledField label="Customer" {...form.bind('customer')} />
      <ProfiledField label="Code" {...form.bind('code')} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

beforeAll(() => setLanguage('en'));
beforeEach(() => jest.useFakeTimers());

test('typing in one field re-renders no other field', async () => {
  renderKit(<ContractFields />);
  recordRender.mockClear();

  await userEvent.type(screen.getByLabelText('Customer'), 'Aurora');

  expect(new Set(recordRender.mock.calls.flat())).toEqual(new Set(['Customer']));
});

test('a failed submission is announced to screen readers', async () => {
  renderKit(<ContractFields />);

  await act(async () => fireEvent.press(screen.getByLabelText('Save')));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Check the highlighted fields.',
  );
});
