import { useNavigation } from '@react-navigation/native';
import { joinParts } from '../../core/bidi.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { Row } from './Row.js';
import { ChainTile } from './Tiles.js';

/** A branch's chain, name and distance, followed by `note`. It opens Branch detail by default. */
export function BranchRow({ branch, note, ...rowProps }) {
  const navigation = useNavigation();
  const { formatChainName, formatDistance } = useFormatters();
  return (
    <Row
      leading={<ChainTile chain={branch.chain} />}
      title={formatChainName(branch.chain)}
      subtitle={joinParts(branch.name, formatDistance(branch), note)}
      onPress={() => navigation.navigate('Branch', { branchId: branch.id })}
      {...rowProps}
    />
  );
}
