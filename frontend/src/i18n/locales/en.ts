import commonText from './en/common.json';
import timeText from './en/time.json';
import errorsText from './en/errors.json';
import onboardingText from './en/onboarding.json';
import homeText from './en/home.json';
import scheduleText from './en/schedule.json';
import profileText from './en/profile.json';
import doseText from './en/dose.json';
import historyText from './en/history.json';
import catalogueText from './en/catalogue.json';
import diseasesText from './en/diseases.json';
import vaccinesText from './en/vaccines.json';
import importText from './en/import.json';
import exportText from './en/export.json';
import travelText from './en/travel.json';
import remindersText from './en/reminders.json';
import familyText from './en/family.json';
import settingsText from './en/settings.json';
import voicesText from './en/voices.json';

export default {
  common: commonText,
  time: timeText,
  errors: errorsText,
  onboarding: onboardingText,
  home: homeText,
  schedule: scheduleText,
  profile: profileText,
  dose: doseText,
  history: historyText,
  catalogue: catalogueText,
  diseases: diseasesText,
  vaccines: vaccinesText,
  import: importText,
  export: exportText,
  travel: travelText,
  reminders: remindersText,
  family: familyText,
  settings: settingsText,
  voices: voicesText,
};
