/** The radius of the ball in APP_MARK_PATH, which is centered on the origin. */
export const APP_MARK_RADIUS = 50;

/** SVG path of a ball whose two seams are arrows in opposite directions. The seams are cut out of the fill. */
export const APP_MARK_PATH = [
  'M-49.9 -3.4',
  'A43.5 43.5 0 0 0 5.1 -26.1L10.8 -24.3L7 -43.4L-7.3 -30.2L-1.6 -28.3A36.5 36.5 0 0 1 -48.9 -10.6A50 50 0 0 1 49.9 3.4',
  'A43.5 43.5 0 0 0 -5.1 26.1L-10.8 24.3L-7 43.4L7.3 30.2L1.6 28.3A36.5 36.5 0 0 1 48.9 10.6A50 50 0 0 1 -49.9 -3.4Z',
].join('');
