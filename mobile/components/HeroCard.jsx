import { Backdrop, createStyles } from '../context/ThemeContext';
import Card from './Card';
import Waves from './Waves';

/**
 * A navy card with waves. Its children use the navy palette.
 *
 * @param {{waveHeight?: number, style?: object, children: React.ReactNode}} props Other props go to `Card`.
 */
export default function HeroCard({ waveHeight, style, children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Waves height={waveHeight} />
      <Backdrop color="navy">{children}</Backdrop>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden', backgroundColor: colors.navy },
}));
