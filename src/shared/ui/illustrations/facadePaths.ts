function createWindowPath(x: number, y: number): string {
  return `M${x + 1} ${y}h4q1 0 1 1v7q0 1-1 1h-4q-1 0-1-1v-7q0-1 1-1Z`;
}

const OPENINGS = [
  'M17 21a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z',
  createWindowPath(6, 33),
  createWindowPath(17, 33),
  createWindowPath(28, 33),
  createWindowPath(6, 48),
  createWindowPath(28, 48),
  'M16 64V52a4 4 0 0 1 8 0v12Z',
].join('');

export const FACADE_HEIGHT = 64;

/** House fronts, 40 units wide. With fillRule evenodd, the openings are transparent. */
export const FACADE_PATHS = {
  stepped: `M0 64V28h5v-7h5v-7h5V7h10v7h5v7h5v7h5v36Z${OPENINGS}`,
  pointed: `M0 64V28L20 5l20 23v36Z${OPENINGS}`,
  bell: `M0 64V30c8 0 10-6 10-14a10 10 0 0 1 20 0c0 8 2 14 10 14v34Z${OPENINGS}`,
  mansard: `M0 64V28l7-14 13-6 13 6 7 14v36Z${OPENINGS}`,
};
