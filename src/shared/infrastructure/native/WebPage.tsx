export function NativeWebPage() {
  return null;
}
