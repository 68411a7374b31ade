import { initialsOf } from '@urjapath/domain/accounts';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme';

export function Avatar({ name = '' }: { name?: string }) {
  const styles = useStyles();
  const initials = initialsOf(name);
  return (
    <Stack aria-hidden center style={styles.disc}>
      {initials ? (
        <Text variant="title" color="green">
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={28} color="green" />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ radius, tones }) => ({
  disc: {
    minWidth: 64,
    minHeight: 64,
    borderRadius: radius.pill,
    backgroundColor: tones.green.wash,
  },
}));
