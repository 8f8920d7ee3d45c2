import {NavigationHeader} from '../../components/NavigationHeader';
import {Screen} from '../../components/Screen';

interface CommunityProjectDetailProps {
  projectId: string;
}

export const CommunityProjectDetail = (_props: CommunityProjectDetailProps) => (
  <Screen>
    <NavigationHeader />
  </Screen>
);
