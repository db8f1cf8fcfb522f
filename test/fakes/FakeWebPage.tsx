export function FakeWebPage() {
  return null;
}
