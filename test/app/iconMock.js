// Icons are decorative, and their SVG paths would be the largest part of every rendered tree.
export default function IconMock() {
  return null;
}
