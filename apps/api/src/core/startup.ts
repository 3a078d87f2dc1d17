/** A failure that the operator can fix, so it is printed without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
