import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/map/geometry';
import type { PinIcon } from '../../domain/map/overlays';
import type { AddressSelection } from '../../domain/search/selections';
import { usePinAdjustment } from '../../hooks/usePinAdjustment';
import { ListRow, RowGroup } from '../ui';
import { getAddressLines } from './addressLines';
import { PinPicker } from './PinPicker';

interface AddressPinPickerProps {
  icon: PinIcon;
  selection: AddressSelection;
  areaCenter: Coordinates | null;
  /** Lets the user accept the address with no pin. */
  isPinOptional?: boolean;
  onConfirm: (selection: AddressSelection) => void;
}

/** Sets the pin of an address that is not saved yet. */
export function AddressPinPicker({
  icon,
  selection,
  areaCenter,
  isPinOptional,
  onConfirm,
}: AddressPinPickerProps): ReactNode {
  const { t } = useTranslation();
  const adjustment = usePinAdjustment(selection, areaCenter);
  return (
    <PinPicker
      icon={icon}
      adjustment={adjustment}
      confirmAction={{
        label: t('search.pin.confirm'),
        onPress: () => onConfirm(adjustment.selection),
      }}
      secondaryAction={
        isPinOptional
          ? { label: t('search.pin.skip'), onPress: () => onConfirm(selection) }
          : undefined
      }
    >
      {selection.address !== '' && (
        <RowGroup>
          <ListRow icon="location" {...getAddressLines(selection)} />
        </RowGroup>
      )}
    </PinPicker>
  );
}
