export function TestRunnerScreen() {
  return null;
}
