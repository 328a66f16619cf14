/** A failure that the operator can fix. Entry points print its message as one line, without a stack trace. */
export class StartupError extends Error {}
