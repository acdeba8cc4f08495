import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { observeStore, type AppStore } from '../state/store';
import * as en from './en';
import * as ptBR from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

/** Makes i18next and dayjs follow the language in the preferences. */
export async function bindLanguage(store: AppStore): Promise<void> {
  i18next.on('languageChanged', (language) => dayjs.locale(language.toLowerCase()));
  await i18next.use(initReactI18next).init({
    lng: store.getState().preferences.language,
    fallbackLng: false,
    resources: { 'pt-BR': { translation: { ...ptBR } }, en: { translation: { ...en } } },
    interpolation: { escapeValue: false },
  });
  observeStore(
    store,
    (state) => state.preferences.language,
    (language) => void i18next.changeLanguage(language),
  );
}
