import { useTranslation } from 'react-i18next';

import { updatePreferences } from '../../state/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { Field } from '../form/Field';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

const LANGUAGES = ['pt-BR', 'en'] as const;
const THEMES = ['system', 'dark', 'light'] as const;

export function PreferencesCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <Card>
      <Field label={t('profile.theme')}>
        <SegmentedControl
          label={t('profile.theme')}
          options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(updatePreferences({ theme }))}
        />
      </Field>
      <Field label={t('profile.language')}>
        <SegmentedControl
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => dispatch(updatePreferences({ language }))}
        />
      </Field>
    </Card>
  );
}
