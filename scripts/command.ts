/** A failure that its message explains in full. */
export class CommandError extends Error {}

/** Runs a command-line script and ends the process with its result. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error) => {
      const isPlain = error instanceof CommandError || /^ERR_PARSE_ARGS/.test(error?.code);
      console.error(isPlain ? error.message : error);
      process.exit(1);
    },
  );
}
