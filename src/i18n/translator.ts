import 'intl-pluralrules';
import type { Language } from '@menkou/contract';
import { createInstance } from 'i18next';
import { account } from './account';
import { attachments } from './attachments';
import { audit } from './audit';
import { bills } from './bills';
import { calls } from './calls';
import { common } from './common';
import { desk } from './desk';
import { doors } from './doors';
import { errors, fieldErrors } from './errors';
import { gas } from './gas';
import { home } from './home';
import { imports } from './imports';
import { inbox } from './inbox';
import { issues } from './issues';
import { nearby } from './nearby';
import { notices } from './notices';
import { office } from './office';
import { panel } from './panel';
import { phone } from './phone';
import { ringCheck } from './ringCheck';
import { schedules } from './schedules';
import { signIn } from './signIn';
import { stations } from './stations';
import type { Texts } from './texts';
import { treasury } from './treasury';
import { votes } from './votes';

const TEXTS_BY_FEATURE = {
  ringCheck,
  nearby,
  phone,
  treasury,
  bills,
  issues,
  gas,
  votes,
  schedules,
  notices,
  desk,
  attachments,
  stations,
  office,
  imports,
  audit,
  account,
  calls,
  common,
  doors,
  errors,
  fieldErrors,
  home,
  inbox,
  panel,
  signIn,
};

type Features = typeof TEXTS_BY_FEATURE;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Feature in keyof Features]: Record<keyof Features[Feature], string> };
    };
  }
}

function selectLanguage(languageIndex: 0 | 1) {
  const features = Object.entries<Texts>(TEXTS_BY_FEATURE).map(([feature, texts]) => [
    feature,
    Object.fromEntries(Object.entries(texts).map(([key, pair]) => [key, pair[languageIndex]])),
  ]);
  return { translation: Object.fromEntries(features) };
}

const translator = createInstance();
translator.init({
  lng: 'en',
  resources: { en: selectLanguage(0), 'zh-TW': selectLanguage(1) },
  initAsync: false,
  // Texts are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

export function getTranslateFunction(language: Language) {
  return translator.getFixedT(language);
}
