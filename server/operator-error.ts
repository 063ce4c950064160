/** A fault that whoever runs the command can mend, so it is printed with no stack. */
export class OperatorError extends Error {}

/** Runs a command, and turns its failure into a message and exit status 1. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    // Errors of the system, such as a full disk or a folder that can't be written, name their cause and path.
    const plain = error instanceof OperatorError || (error instanceof Error && "syscall" in error);
    console.error(plain ? error.message : error);
    process.exit(1);
  });
}
