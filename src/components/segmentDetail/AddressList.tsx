import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { splitAddress, type SegmentLocation } from '../../domain/map/segmentLocations';
import { joinDetails } from '../../i18n/format/joinDetails';
import { getEndpointLabel } from '../map/endpointLabel';
import { Icon, ListRow, RowGroup, useCopyText } from '../ui';

interface AddressRowProps {
  location: SegmentLocation;
  address: string;
  /** Names the endpoint, for a segment with two addresses. */
  isLabelled: boolean;
}

function AddressRow({ location, address, isLabelled }: AddressRowProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { firstLine, secondLine } = splitAddress(address);
  return (
    <ListRow
      icon={location.endpoint === 'start' ? 'location' : 'flag'}
      tone={location.segment.type}
      title={firstLine}
      subtitle={joinDetails(isLabelled && getEndpointLabel(t, location), secondLine)}
      trailing={<Icon name="copy-outline" size={18} color="accent" />}
      aria-label={t('common.copyValue', { label: t('segmentDetail.address'), value: address })}
      onPress={() => copyText(address)}
    />
  );
}

/** The addresses of one segment; pressing one copies it. */
export function AddressList({ locations }: { locations: SegmentLocation[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A flight's action row holds Check in where the other segments have the address card.
  const flightSegment = locations.find(({ segment }) => segment.flight)?.segment;
  return (
    <RowGroup>
      {locations.map(
        (location) =>
          !!location.address && (
            <AddressRow
              key={location.id}
              location={location}
              address={location.address}
              isLabelled={locations.length > 1}
            />
          ),
      )}
      {flightSegment && (
        <ListRow
          icon="chatbox-ellipses"
          title={t('map.addressCard.title')}
          onPress={() => navigation.navigate('DriverAddress', { segmentId: flightSegment.id })}
        />
      )}
    </RowGroup>
  );
}
