/** Runs the body of a command-line tool. A failure prints its message and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
        process.exitCode = 1;
    }
}
