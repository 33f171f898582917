import { deviceCrashReporting } from "@/services/crashReporting";

const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  Object.assign(global, { __DEV__: true, HermesInternal: undefined });
});

it("reports an uncaught error before the platform's handler ends the app", () => {
  const callers: string[] = [];
  ErrorUtils.setGlobalHandler(() => callers.push("platform"));
  deviceCrashReporting.subscribeToUncaughtErrors((_error, origin) => callers.push(origin));

  ErrorUtils.getGlobalHandler()(new Error(), true);

  expect(callers).toEqual(["exception", "platform"]);
});

it("reports an unhandled rejection in a release build", () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(global, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  const listener = jest.fn();
  const error = new Error();
  deviceCrashReporting.subscribeToUncaughtErrors(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error, "rejection");
});
