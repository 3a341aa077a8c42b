import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Row } from '../../components/Row.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { IconTile } from '../../components/Tiles.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';

function AddressRow({ match, ...rowProps }) {
  const { t } = useTranslation();
  const { formatAddressLabel } = useFormatters();
  return (
    <Row
      leading={<IconTile icon="location-outline" />}
      title={formatAddressLabel(match)}
      subtitle={t(`setup.address.precision.${match.precision}`)}
      {...rowProps}
    />
  );
}

/** Shows what was matched, and how exactly, before the shopper confirms it. */
export function MatchedAddress({ match }) {
  const { t } = useTranslation();
  const { formatAddressLabel } = useFormatters();
  useAnnouncement(formatAddressLabel(match));
  return (
    <>
      <SectionTitle title={t('setup.address.matched')} />
      <Card>
        <AddressRow match={match} trailing={<CheckMark isChecked />} />
      </Card>
      {match.isStreetUnmatched && (
        <Banner icon="information-circle-outline" message={t('setup.address.streetUnmatched')} />
      )}
    </>
  );
}

export function AddressCandidates({ candidates, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('setup.address.ambiguous')} />
      <Card>
        {candidates.map((candidate) => (
          <AddressRow
            key={candidate.label}
            hasChevron
            match={candidate}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </Card>
    </>
  );
}
