/** One colour for each band of a scale, from the lowest severity. */
export const BAND_COLORS = {
  uv: ['#4DB87A', '#F7C948', '#F2803A', '#DC3A4E', '#B03FB0'],
  psi: ['#4DB87A', '#4FA9E8', '#F7C948', '#F2803A', '#DC3A4E'],
};
