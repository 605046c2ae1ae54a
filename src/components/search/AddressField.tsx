import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PinIcon } from '../../domain/map/overlays';
import { formatNamedAddress, type AddressSelection } from '../../domain/search/selections';
import { PickerField, type PickerFieldProps } from '../ui';
import type { AddressSearchScope } from './AddressSearch';
import { AddressSearchModal } from './AddressSearchModal';

interface AddressFieldProps
  extends AddressSearchScope, Omit<PickerFieldProps, 'value' | 'onPress'> {
  value: AddressSelection | null;
  pinIcon?: PinIcon;
  onChange: (selection: AddressSelection) => void;
}

export function AddressField({
  value,
  onChange,
  pinIcon,
  near,
  tripId,
  requiresCoordinates,
  initialText,
  ...fieldProps
}: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // An address that has no match yet, or a manual pin, is usually reopened to correct its text.
  const isTyped = value && (!value.coordinates || value.isPinManual);

  function selectAddress(selection: AddressSelection): void {
    setIsOpen(false);
    onChange(selection);
  }

  return (
    <>
      <PickerField
        value={value && formatNamedAddress(value)}
        placeholder={t('search.address.choose')}
        icon="search"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <AddressSearchModal
        isVisible={isOpen}
        title={fieldProps.label}
        pinIcon={pinIcon}
        near={near}
        tripId={tripId}
        requiresCoordinates={requiresCoordinates}
        initialText={isTyped ? value.address : initialText}
        onSelect={selectAddress}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
