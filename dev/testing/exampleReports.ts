import {v4 as createUuid} from 'uuid';

import type {ReportDetail, ReportPage} from '../../src/lib/api/generated';

export const buildReport = (
  fields: Partial<ReportDetail> = {},
): ReportDetail => ({
  id: createUuid(),
  weekStart: '2026-12-28',
  characterKey: 'steady_bear',
  summary: 'Cable Hat grew, stitch by stitch.',
  stepsLogged: 1,
  rowsKnitted: 0,
  rowsByDay: [0, 0, 0, 0, 0, 0, 0],
  projectsFinished: 0,
  topColorFamily: null,
  previousWeek: null,
  photos: [],
  createdAt: '2027-01-04T09:00:00Z',
  ...fields,
});

export const buildReportPage = (
  items: ReportDetail[],
  fields: Partial<ReportPage> = {},
): ReportPage => ({
  items,
  nextCursor: null,
  totalCount: items.length,
  ...fields,
});
