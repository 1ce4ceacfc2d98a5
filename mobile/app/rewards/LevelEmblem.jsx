import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import Hexagon from './Hexagon';

/** @param {{level: number, size?: number}} props */
export default function LevelEmblem({ level, size = 60 }) {
  const { colors } = useTheme();
  return (
    <Hexagon size={size} background={colors.accent} foreground={colors.navy}>
      <Text variant={level < 10 ? 'titleLarge' : 'title'} color="navy" allowFontScaling={false}>
        {level}
      </Text>
    </Hexagon>
  );
}
