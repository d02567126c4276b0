/** Where the user typed the command. npm runs a script in the package's own folder. */
export function workingFolder(): string {
  return process.env.INIT_CWD ?? process.cwd();
}
