export function useIsOnline() {
  return true;
}
