import { account } from './account';
import { auth } from './auth';
import { buyers } from './buyers';
import { campaigns } from './campaigns';
import { coach } from './coach';
import { common } from './common';
import { contactImport } from './contactImport';
import { contacts } from './contacts';
import { dates } from './dates';
import { drafts } from './drafts';
import { errors } from './errors';
import { legal } from './legal';
import { more } from './more';
import { network } from './network';
import { onboarding } from './onboarding';
import { pipeline } from './pipeline';
import { plans } from './plans';
import { prospecting } from './prospecting';
import { referrals } from './referrals';
import { reminders } from './reminders';
import { settings } from './settings';
import { simulator } from './simulator';
import { stats } from './stats';
import { sync } from './sync';
import { tasks } from './tasks';
import { terms } from './terms';
import { today } from './today';
import { units } from './units';
import { unsyncedChanges } from './unsyncedChanges';
import { validation } from './validation';

export const en = {
  account,
  auth,
  buyers,
  campaigns,
  coach,
  common,
  contactImport,
  contacts,
  dates,
  drafts,
  errors,
  legal,
  more,
  network,
  onboarding,
  pipeline,
  plans,
  prospecting,
  referrals,
  reminders,
  settings,
  simulator,
  stats,
  sync,
  tasks,
  terms,
  today,
  units,
  unsyncedChanges,
  validation,
};
