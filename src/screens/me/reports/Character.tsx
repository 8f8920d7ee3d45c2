import {type ComponentType, memo} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import FinisherFox from '../../../../assets/illustrations/finisher_fox.svg';
import MultitaskOctopus from '../../../../assets/illustrations/multitask_octopus.svg';
import SleepySheep from '../../../../assets/illustrations/sleepy_sheep.svg';
import SpeedySquirrel from '../../../../assets/illustrations/speedy_squirrel.svg';
import SteadyBear from '../../../../assets/illustrations/steady_bear.svg';
import type {CharacterKey, ReportResponse} from '../../../lib/api/generated';
import {useIsDarkTheme} from '../../../styles/theme';
import {familyColors} from '../../../styles/tokens';

export type CharacterAppearance = Pick<
  ReportResponse,
  'characterKey' | 'topColorFamily'
>;

interface CharacterProps {
  appearance: CharacterAppearance;
  size: number;
}

const ILLUSTRATIONS: Record<CharacterKey, ComponentType<SvgProps>> = {
  sleepy_sheep: SleepySheep,
  finisher_fox: FinisherFox,
  speedy_squirrel: SpeedySquirrel,
  multitask_octopus: MultitaskOctopus,
  steady_bear: SteadyBear,
};

// The black of `familyColors` would merge with the dark theme's background.
const DARK_THEME_COLORS = {...familyColors, black: '#50535E'};

/** The knitwear is drawn in `currentColor`: the week's top color, or blue if that is not one color. */
export const Character = memo(({appearance, size}: CharacterProps) => {
  const Illustration = ILLUSTRATIONS[appearance.characterKey];
  const family = appearance.topColorFamily;
  const colors = useIsDarkTheme() ? DARK_THEME_COLORS : familyColors;
  const color = colors[family && family !== 'multi' ? family : 'blue'];

  return (
    <View aria-hidden>
      <Illustration width={size} height={size} color={color} />
    </View>
  );
});
