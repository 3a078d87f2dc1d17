import deAssistant from './locales/de/assistant';
import deAuth from './locales/de/auth';
import deCapture from './locales/de/capture';
import deCard from './locales/de/card';
import deCommon from './locales/de/common';
import deContacts from './locales/de/contacts';
import deDictation from './locales/de/dictation';
import deFeedback from './locales/de/feedback';
import deHome from './locales/de/home';
import deImport from './locales/de/import';
import deIntros from './locales/de/intros';
import deOwnKey from './locales/de/ownKey';
import deReminders from './locales/de/reminders';
import deScan from './locales/de/scan';
import deSettings from './locales/de/settings';
import deShell from './locales/de/shell';
import deSync from './locales/de/sync';
import deTasks from './locales/de/tasks';
import enAssistant from './locales/en/assistant';
import enAuth from './locales/en/auth';
import enCapture from './locales/en/capture';
import enCard from './locales/en/card';
import enCommon from './locales/en/common';
import enContacts from './locales/en/contacts';
import enDictation from './locales/en/dictation';
import enFeedback from './locales/en/feedback';
import enHome from './locales/en/home';
import enImport from './locales/en/import';
import enIntros from './locales/en/intros';
import enOwnKey from './locales/en/ownKey';
import enReminders from './locales/en/reminders';
import enScan from './locales/en/scan';
import enSettings from './locales/en/settings';
import enShell from './locales/en/shell';
import enSync from './locales/en/sync';
import enTasks from './locales/en/tasks';

export const resources = {
  en: {
    assistant: enAssistant,
    auth: enAuth,
    capture: enCapture,
    card: enCard,
    common: enCommon,
    contacts: enContacts,
    dictation: enDictation,
    feedback: enFeedback,
    home: enHome,
    import: enImport,
    intros: enIntros,
    ownKey: enOwnKey,
    reminders: enReminders,
    scan: enScan,
    settings: enSettings,
    shell: enShell,
    sync: enSync,
    tasks: enTasks,
  },
  de: {
    assistant: deAssistant,
    auth: deAuth,
    capture: deCapture,
    card: deCard,
    common: deCommon,
    contacts: deContacts,
    dictation: deDictation,
    feedback: deFeedback,
    home: deHome,
    import: deImport,
    intros: deIntros,
    ownKey: deOwnKey,
    reminders: deReminders,
    scan: deScan,
    settings: deSettings,
    shell: deShell,
    sync: deSync,
    tasks: deTasks,
  },
};
