import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@urjapath/domain/input';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';
import type { SignedInUser } from '@/store/auth';
import { Avatar } from './avatar';

export function IdentityCard({ user: { phone, email, roles } }: { user: SignedInUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useProfile().data?.name;
  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <Row gap="lg">
        <Avatar name={name} />
        <Stack gap="xs" grow>
          <Text variant="section">{name || t('profile.title')}</Text>
          <Text color="quiet">{phone ? formatPhone(phone) : email}</Text>
          {roles.length > 0 && (
            <Row wrap>
              {roles.map((role) => (
                <StatusPill key={role} tone="blue" label={t(`account.roles.${role}`)} />
              ))}
            </Row>
          )}
        </Stack>
        <Icon name="create-outline" color="green" />
      </Row>
    </Card>
  );
}

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar />
        <Stack gap="xs" grow>
          <Text variant="section">{t('account.guest.title')}</Text>
          <Text color="quiet">{t('account.guest.message')}</Text>
        </Stack>
      </Row>
      <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
