export function OwnApplicationList() {
  return null;
}
