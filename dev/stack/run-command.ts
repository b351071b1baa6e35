import { SetupError } from "./setup-error";

/** Runs a command's main function. Signals and errors end in `process.exit`, which stops child processes. */
export function runCommand(main: () => Promise<unknown>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => process.exit());
  }
  main().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error.stack);
    process.exit(1);
  });
}
