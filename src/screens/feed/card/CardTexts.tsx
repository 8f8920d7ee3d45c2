import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import type {FieldMatch, ProjectCard} from '../../../lib/api/generated';
import {HighlightedText} from '../HighlightedText';

interface CardTextsProps {
  project: ProjectCard;
  matches: FieldMatch[];
}

const MAX_MATCH_LINE_COUNT = 3;

/** The title, over the other fields that match the search, or else over the latest note. */
export const CardTexts = ({project, matches}: CardTextsProps) => {
  const {t} = useTranslation();
  const [[titleMatch], otherMatches] = partition(
    matches,
    match => match.field === 'title',
  );

  return (
    <>
      <AppText variant="sectionTitle" numberOfLines={2}>
        {titleMatch ? (
          <HighlightedText segments={titleMatch.segments} />
        ) : (
          project.title
        )}
      </AppText>
      {otherMatches.slice(0, MAX_MATCH_LINE_COUNT).map((match, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textMuted"
          numberOfLines={2}>
          {t(`feed.field.${match.field}`)}:{' '}
          <HighlightedText segments={match.segments} />
        </AppText>
      ))}
      {otherMatches.length === 0 && project.latestNote ? (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {project.latestNote}
        </AppText>
      ) : null}
    </>
  );
};
