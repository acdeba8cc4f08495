import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. Returns the function that presses Android's back button. */
export function mockHardwareBack(): () => void {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener as () => unknown);
    return { remove: () => listeners.delete(listener as () => unknown) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}
