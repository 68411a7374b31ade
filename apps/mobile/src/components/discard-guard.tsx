import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

/** Asks before a screen with unsaved changes is left. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  function discard() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmSheet
      open={leaving !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirm={{ kind: 'danger', label: t('discard.confirm'), onPress: discard }}
      cancelLabel={t('discard.keep')}
      onClose={() => setLeaving(null)}
    />
  );
}
