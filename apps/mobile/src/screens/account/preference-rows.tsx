import { themes } from '@urjapath/domain/accounts';
import { modes } from '@urjapath/domain/stations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import type { ItemProps } from '@/components/item-row';
import { MenuRow } from '@/components/menu-row';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { languageNames } from '@/i18n/languages';
import { LanguageSheet } from './language-sheet';

const icons = {
  electric: 'flash-outline',
  fuel: 'water-outline',
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

interface Props<Value> extends Pick<ItemProps, 'title' | 'tone'> {
  options: readonly Value[];
  wordsFor: (option: Value) => ItemProps;
  setting: readonly [Value, (next: Value) => void];
}

function SettingRow<Value extends keyof typeof icons>({
  options,
  wordsFor,
  setting,
  ...row
}: Props<Value>) {
  const [open, setOpen] = useState(false);
  const [value, change] = setting;
  return (
    <>
      <MenuRow
        {...row}
        icon={icons[value]}
        detail={wordsFor(value).title}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={row.title} onClose={() => setOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label={row.title}>
          {options.map((option) => (
            <ChoiceRow
              key={option}
              icon={icons[option]}
              {...wordsFor(option)}
              selected={option === value}
              onPress={() => {
                setOpen(false);
                change(option);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="language-outline"
        tone="blue"
        title={t('language.title')}
        detail={languageNames[language]}
        onPress={() => setOpen(true)}
      />
      <LanguageSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function ModeRow() {
  const { t } = useTranslation();
  return (
    <SettingRow
      title={t('account.mode')}
      options={modes}
      wordsFor={(mode) => ({
        title: t(`modes.${mode}`),
        detail: t(`onboarding.modeDetail.${mode}`),
      })}
      setting={useSetting('mode')}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  return (
    <SettingRow
      title={t('account.theme')}
      tone="grey"
      options={themes}
      wordsFor={(theme) => ({ title: t(`account.themes.${theme}`) })}
      setting={useSetting('theme')}
    />
  );
}
