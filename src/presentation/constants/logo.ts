/** The mark in a 100 × 100 box: the two leaves of 門, with a doorbell between them. */
export const LOGO = {
  doorwayPath:
    'M26 22h17a4 4 0 0 1 4 4v16a4 4 0 0 1-4 4H32v28a4 4 0 0 1-4 4h-2a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z' +
    'M74 22H57a4 4 0 0 0-4 4v16a4 4 0 0 0 4 4h11v28a4 4 0 0 0 4 4h2a4 4 0 0 0 4-4V26a4 4 0 0 0-4-4z',
  bell: { cx: 50, cy: 63, r: 9 },
};
