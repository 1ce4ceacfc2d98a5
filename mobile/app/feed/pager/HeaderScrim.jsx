import NavyFade, { SCRIM_OPACITY } from './NavyFade';
import { useHeaderInset } from './useHeaderInset';

// The distance from the header's title and icons to its bottom edge.
const HEADER_PADDING = 18;

/** @param {{fadeHeight: number}} props */
export default function HeaderScrim({ fadeHeight }) {
  const solidHeight = useHeaderInset() - HEADER_PADDING;
  return <NavyFade edge="top" solidHeight={solidHeight} fadeHeight={fadeHeight} opacity={SCRIM_OPACITY} />;
}
