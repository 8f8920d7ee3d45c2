import {type CalendarDate, countCalendarDays} from './dates';
import type {Project, Step} from './diary';

interface DatedPhoto {
  photoId: string;
  date: CalendarDate;
}

/** Returns the oldest and the newest photo of a timeline, or null if it has fewer than two. */
export const getFirstAndLastPhoto = (
  steps: Step[],
): {first: DatedPhoto; last: DatedPhoto} | null => {
  const [first, ...laterPhotos] = [...steps]
    .reverse()
    .flatMap(({date, photoIds}) => photoIds.map(photoId => ({photoId, date})));
  const last = laterPhotos.at(-1);
  return first && last ? {first, last} : null;
};

/** Counts the days from start to end, including both. The timeline supplies a missing date. */
export const countProjectDays = (
  project: Project,
  steps: Step[],
): number | null => {
  const startDate = project.startDate ?? steps.at(-1)?.date;
  const endDate = project.endDate ?? steps[0]?.date;
  return startDate && endDate && startDate <= endDate
    ? countCalendarDays(startDate, endDate)
    : null;
};
