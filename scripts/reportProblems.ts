/** Prints problems, and makes the process fail if there is one. */
export function reportProblems(problems: string[]): void {
  for (const problem of problems) {
    console.error(problem);
    process.exitCode = 1;
  }
}
