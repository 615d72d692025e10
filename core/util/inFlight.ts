/**
 * Wraps a request so that callers who come while it is in flight share its result. With `keyOf`,
 * only calls with the same key share. Nothing is kept once it has settled.
 */
export function shareInFlight<Inputs extends unknown[], Result>(
  request: (...inputs: Inputs) => Promise<Result>,
  keyOf: (...inputs: NoInfer<Inputs>) => string = () => "",
): (...inputs: Inputs) => Promise<Result> {
  const running = new Map<string, Promise<Result>>();
  return (...inputs) => {
    const key = keyOf(...inputs);
    const result = running.get(key) ?? request(...inputs).finally(() => running.delete(key));
    running.set(key, result);
    return result;
  };
}
