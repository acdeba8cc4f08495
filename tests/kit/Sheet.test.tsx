import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import { Sheet } from '../../src/components/layout/Sheet';
import { renderKit } from '../support/kit';
import { setLanguage } from '../support/language';

type Routes = { List: undefined; Detail: undefined };

const Stack = createNativeStackNavigator<Routes>();

beforeAll(() => setLanguage('en'));

test('a sheet closes when another screen opens', () => {
  const navigationRef = createNavigationContainerRef<Routes>();
  const handleClose = jest.fn();
  renderKit(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => (
            <Sheet title="Period" isVisible onClose={handleClose}>
              {null}
            </Sheet>
          )}
        </Stack.Screen>
        <Stack.Screen name="Detail">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigationRef.navigate('Detail'));

  expect(handleClose).toHaveBeenCalled();
});
