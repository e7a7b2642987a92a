import { common } from './common';
import { report } from './report';
import { chart, statistics, trends } from './trends';

export const wording = { ...common, trends, statistics, chart, report };
