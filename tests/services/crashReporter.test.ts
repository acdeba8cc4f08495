import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../../src/services/device/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const PERSONAL_TEXT = 'diego@example.com\n    at Rua das Flores, 10';
let globalHandler: jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  globalHandler = jest.fn();
  Object.assign(ErrorUtils, { getGlobalHandler: () => globalHandler, setGlobalHandler: jest.fn() });
});

test('a build without Firebase files never starts the SDK', () => {
  createCrashReporter(false).recordError(new Error());

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('reports are dropped when Firebase fails to start', () => {
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    throw new Error('No Firebase App has been created.');
  });

  createCrashReporter(true).recordError(new Error());

  expect(recordError).not.toHaveBeenCalled();
});

test('a non-fatal report keeps the type and the frames, without the message', () => {
  createCrashReporter(true).recordError(new TypeError(PERSONAL_TEXT));

  const { message, stack } = jest.mocked(recordError).mock.calls[0]![1];
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.ts');
  expect(stack).not.toMatch(/diego|Flores/);
});

test.each([new Error(PERSONAL_TEXT), PERSONAL_TEXT])('a crash is redacted too: %#', (value) => {
  createCrashReporter(true);

  jest.mocked(ErrorUtils.setGlobalHandler).mock.calls[0]![0](value, true);

  const [{ message, stack }] = globalHandler.mock.calls[0];
  expect(message + stack).not.toMatch(/diego|Flores/);
});
