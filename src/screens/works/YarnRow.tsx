import {TILE_STYLE} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {YarnSwatch} from '../../components/YarnSwatch';
import type {Yarn} from '../../lib/domain/diary';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {formatYarnName} from '../../lib/i18n/formatters';

interface YarnRowProps {
  yarn: Yarn;
  onPress: () => void;
}

export const YarnRow = ({yarn, onPress}: YarnRowProps) => {
  const {formatYarnDetails} = useFormatters();

  return (
    <ListRow
      leading={
        <YarnSwatch
          colorFamily={yarn.colorFamily}
          colorHex={yarn.colorHex}
          style={TILE_STYLE}
        />
      }
      title={formatYarnName(yarn)}
      subtitle={formatYarnDetails(yarn)}
      onPress={onPress}
    />
  );
};
