/** A fault in the developer's environment or input. The message is one line and includes the remedy. */
export class SetupError extends Error {}
