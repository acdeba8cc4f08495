import { Sheet } from '../../src/components/layout/Sheet';
import { setLanguage } from '../support/language';
import { renderStack } from '../support/renderStack';

beforeAll(() => setLanguage('en'));

test('a sheet closes when another screen opens', () => {
  const handleClose = jest.fn();
  const { pushScreen } = renderStack(
    <Sheet title="Period" isVisible onClose={handleClose}>
      {null}
    </Sheet>,
  );

  pushScreen();

  expect(handleClose).toHaveBeenCalled();
});

test('a sheet under another modal stays open when another screen opens', () => {
  const handleClose = jest.fn();
  const { pushScreen } = renderStack(
    <Sheet title="Period" isVisible onClose={handleClose}>
      <Sheet title="Date" isVisible onClose={jest.fn()}>
        {null}
      </Sheet>
    </Sheet>,
  );

  pushScreen();

  expect(handleClose).not.toHaveBeenCalled();
});
