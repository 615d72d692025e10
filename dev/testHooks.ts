const hooks = {};
Object.assign(globalThis, { blueseam: hooks });

/** Lets browser tests work a stand-in, as the dev panel does by hand. */
export function exposeToTests(functions: Record<string, (...inputs: never[]) => unknown>): void {
  Object.assign(hooks, functions);
}
