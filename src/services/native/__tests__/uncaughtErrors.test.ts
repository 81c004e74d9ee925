import { onUncaughtError } from '../uncaughtErrors';

const defaultHandler = jest.fn();
const error = new Error('uncaught');
let globalHandler;

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler.mockClear();
  globalHandler = defaultHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
      globalHandler = handler;
    },
  };
});

test('the listener runs before the default handler', () => {
  const listener = jest.fn();
  onUncaughtError(listener);
  globalHandler(error, true);
  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('unsubscribing restores the default handler', () => {
  const unsubscribe = onUncaughtError(jest.fn());
  unsubscribe();
  expect(globalHandler).toBe(defaultHandler);
});
