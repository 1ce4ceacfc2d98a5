import Icon from '../../components/Icon';
import { AVATAR_TINTS } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import Hexagon from './Hexagon';

const [BLUE, TEAL, AMBER, VIOLET, RED, GREEN] = AVATAR_TINTS;
const EMBLEMS = {
  jobs: { icon: 'boat' },
  five_star_reviews: { icon: 'star', ...AMBER },
  streak_days: { icon: 'flame', ...RED },
  referrals: { icon: 'people', ...TEAL },
  verification: { icon: 'shield-checkmark', ...BLUE },
  profile: { icon: 'id-card', ...GREEN },
  xp: { icon: 'trophy', ...VIOLET },
};

/** @param {{badge: import('../../services/api/schema').Badge, locked?: boolean, size?: number}} props */
export default function BadgeEmblem({ badge, locked = false, size = 52 }) {
  const { colors, isOnNavy } = useTheme();
  const defaultColors = isOnNavy
    ? { background: colors.accent, foreground: colors.navy }
    : { background: colors.navyFill, foreground: colors.accent };
  const { icon, background, foreground } = locked
    ? { icon: 'lock-closed', background: colors.surfaceMuted, foreground: colors.textTertiary }
    : { icon: 'ribbon', ...defaultColors, ...EMBLEMS[badge.metric] };

  return (
    <Hexagon size={size} background={background} foreground={foreground}>
      <Icon name={icon} size={Math.round(size * 0.38)} style={{ color: foreground }} />
    </Hexagon>
  );
}
