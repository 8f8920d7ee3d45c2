import articles from './articles.json';
import auth from './auth.json';
import common from './common.json';
import diaryTools from './diaryTools.json';
import editorial from './editorial.json';
import errors from './errors.json';
import explore from './explore.json';
import feed from './feed.json';
import knitting from './knitting.json';
import legal from './legal.json';
import me from './me.json';
import moderation from './moderation.json';
import reports from './reports.json';
import shades from './shades.json';
import works from './works.json';

export const en = {
  articles,
  auth,
  common,
  diaryTools,
  editorial,
  errors,
  explore,
  feed,
  knitting,
  legal,
  me,
  moderation,
  reports,
  shades,
  works,
};
