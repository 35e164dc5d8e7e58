/** An expected failure, whose message says what to do and is printed without a stack trace. */
export class ScriptError extends Error {}

export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ScriptError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
