import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { makeStyles } from '@/theme';
import { Card } from './card';
import { Divider } from './divider';
import type { IconName } from './icon';
import { SectionHeading } from './section-heading';

interface Props {
  title?: string;
  icon?: IconName;
  children: ReactNode;
}

/** A card of menu or switch rows with rules between them. Draws nothing when it has no rows. */
export function MenuGroup({ title, icon, children }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={[styles.card, !title && styles.untitled]}>
      {!!title && <SectionHeading icon={icon} title={title} />}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.sm, paddingBottom: space.sm },
  untitled: { paddingTop: space.sm },
}));
