import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAndroidBack } from '@/hooks/use-android-back';
import { makeStyles, useTheme } from '@/theme';
import { Logo } from './logo';
import { RoundControl } from './round-control';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the tab bar's pages: it shows the logo in place of Back, and no subtitle if compact. */
  tab?: boolean;
  /** One round control, at the right. */
  action?: ReactNode;
  /** Replaces going back one screen, for Android's back button too. Null hides the control. */
  onBack?: (() => void) | null;
}

export function PageHeader({ title, subtitle, tab, action, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { compact } = useTheme();
  const navigation = use(NavigationContext);
  const goBack = navigation?.canGoBack() ? navigation.goBack : null;
  const back = onBack === undefined ? goBack : onBack;
  useAndroidBack(onBack);
  return (
    <Row style={styles.header}>
      <View style={styles.end}>
        {tab ? (
          <Logo size={40} />
        ) : (
          back && <RoundControl icon="chevron-back" label={t('components.back')} onPress={back} />
        )}
      </View>
      <Stack gap="none" grow style={styles.titles}>
        <Text role="heading" variant="section" center={!tab} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && !(tab && compact) && (
          <Text variant="note" color="quiet" center={!tab} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <View style={styles.end}>{action}</View>
    </Row>
  );
}

const useStyles = makeStyles(({ space, touch }) => ({
  header: { minHeight: 60, paddingHorizontal: space.md, paddingVertical: space.xs },
  titles: { paddingVertical: space.xs },
  end: { minWidth: touch, alignItems: 'center' },
}));
