export function GoalScreen() {
  return null;
}
