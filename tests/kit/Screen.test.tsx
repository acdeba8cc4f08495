import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Screen } from '../../src/components/layout/Screen';
import { Sheet } from '../../src/components/layout/Sheet';
import { mockHardwareBack } from '../support/hardwareBack';
import { setLanguage } from '../support/language';
import { renderStack } from '../support/renderStack';

function renderScreenWithBack() {
  const pressBack = mockHardwareBack();
  const handleBack = jest.fn();
  return { pressBack, handleBack, ...renderStack(<Screen onBack={handleBack}>{null}</Screen>) };
}

beforeAll(() => setLanguage('en'));

test("Android's back button calls the screen's onBack", () => {
  const { pressBack, handleBack } = renderScreenWithBack();

  pressBack();

  expect(handleBack).toHaveBeenCalled();
});

test("a covered screen ignores Android's back button", () => {
  const { pressBack, handleBack, pushScreen } = renderScreenWithBack();
  pushScreen();

  pressBack();

  expect(handleBack).not.toHaveBeenCalled();
});

test('the keyboard does not shrink a screen under a sheet', () => {
  renderStack(
    <Screen>
      <Sheet title="Reason" isVisible onClose={jest.fn()}>
        {null}
      </Sheet>
    </Screen>,
  );

  const [pageView] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });

  expect(pageView?.props.keyboardVerticalOffset).toBe(-Dimensions.get('window').height);
});
