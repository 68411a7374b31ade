import { makeStyles, ThemeScope } from '@/theme';
import { Card, type CardProps } from './card';

/** The one dark card of a screen. What it holds takes the dark theme by itself. */
export function FeatureCard({ children, style, ...props }: Omit<CardProps, 'tone'>) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} {...props}>
      <ThemeScope scheme="dark">{children}</ThemeScope>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.feature,
    borderColor: colors.feature,
    boxShadow: shadows.overMap,
  },
}));
