export function PreviewWebPage() {
  return null;
}
