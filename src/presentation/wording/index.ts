import { about, privacy } from './about';
import { common } from './common';
import { form, reading, timeEditor } from './form';
import { history, home } from './logbook';
import { problems } from './problems';
import { report } from './report';
import { settings } from './settings';
import { sync } from './sync';
import { chart, statistics, trends } from './trends';

/** Every string that the user sees or hears. */
export const wording = {
  ...common,
  home,
  form,
  timeEditor,
  reading,
  history,
  trends,
  statistics,
  chart,
  report,
  problems,
  settings,
  sync,
  about,
  privacy,
};
