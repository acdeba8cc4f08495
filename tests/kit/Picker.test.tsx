import { fireEvent, screen } from '@testing-library/react-native';

import { Picker } from '../../src/components/pickers/Picker';
import { Button } from '../../src/components/ui/Button';
import { renderKit } from '../support/kit';
import { setLanguage } from '../support/language';

function openPicker(): jest.Mock {
  const handleChange = jest.fn();
  renderKit(
    <Picker
      label="Location"
      options={[{ id: 'aurora', title: 'Aurora' }]}
      value={null}
      onChange={handleChange}
      renderFooter={(closeSheet) => <Button label="New location" onPress={closeSheet} />}
    />,
  );
  fireEvent.press(screen.getByLabelText('Location: Choose'));
  return handleChange;
}

beforeAll(() => setLanguage('en'));

test('pressing an option selects its id', () => {
  const handleChange = openPicker();

  fireEvent.press(screen.getByText('Aurora'));

  expect(handleChange).toHaveBeenCalledWith('aurora');
});

test('the footer can close the sheet', () => {
  openPicker();

  fireEvent.press(screen.getByText('New location'));

  expect(screen.queryByText('Aurora')).toBeNull();
});
