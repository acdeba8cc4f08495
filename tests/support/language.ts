import { bindLanguage } from '../../src/i18n';
import { updatePreferences, type Preferences } from '../../src/state/preferencesSlice';
import { createStore } from '../../src/state/store';

export async function setLanguage(language: Preferences['language']) {
  const store = createStore({});
  store.dispatch(updatePreferences({ language }));
  await bindLanguage(store);
}
