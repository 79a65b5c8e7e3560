export function ActivityTab(): null {
  return null;
}
