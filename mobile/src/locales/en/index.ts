import ads from './ads.json';
import common from './common.json';
import goal from './goal.json';
import imports from './imports.json';
import legal from './legal.json';
import library from './library.json';
import medals from './medals.json';
import onboarding from './onboarding.json';
import plan from './plan.json';
import practice from './practice.json';
import pro from './pro.json';
import reminders from './reminders.json';
import reports from './reports.json';
import result from './result.json';
import settings from './settings.json';
import sync from './sync.json';
import tests from './tests.json';
import today from './today.json';

export const en = {
  ads,
  common,
  goal,
  imports,
  legal,
  library,
  medals,
  onboarding,
  plan,
  practice,
  pro,
  reminders,
  reports,
  result,
  settings,
  sync,
  tests,
  today,
};
