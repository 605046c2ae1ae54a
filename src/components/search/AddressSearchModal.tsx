import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../domain/map/geometry';
import type { PinIcon } from '../../domain/map/overlays';
import type { AddressSelection } from '../../domain/search/selections';
import { FullScreenSheet } from '../ui';
import { AddressPinPicker } from './AddressPinPicker';
import { AddressSearch, type AddressSearchScope } from './AddressSearch';

interface AddressSearchModalProps extends AddressSearchScope {
  isVisible: boolean;
  title: string;
  pinIcon?: PinIcon;
  onSelect: (selection: AddressSelection) => void;
  onClose: () => void;
}

interface ChosenArea {
  selection: AddressSelection;
  center: Coordinates;
}

/** The address search, followed by the pin picker if the chosen result is only an area. */
export function AddressSearchModal({
  isVisible,
  title,
  pinIcon = 'suggestion',
  onSelect,
  onClose,
  ...scope
}: AddressSearchModalProps): ReactNode {
  const [area, setArea] = useState<ChosenArea | null>(null);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setArea(null);
  }

  function selectArea(selection: AddressSelection, center: Coordinates): void {
    Keyboard.dismiss();
    setArea({ selection, center });
  }

  return (
    <FullScreenSheet
      isVisible={isVisible}
      title={title}
      onClose={area ? () => setArea(null) : onClose}
    >
      {/* The search stays mounted, so closing the pin picker returns to the typed text. */}
      <View style={area ? styles.hidden : styles.search}>
        <AddressSearch {...scope} onSelect={onSelect} onSelectArea={selectArea} />
      </View>
      {area && (
        <AddressPinPicker
          icon={pinIcon}
          selection={area.selection}
          areaCenter={area.center}
          isPinOptional={!scope.requiresCoordinates}
          onConfirm={onSelect}
        />
      )}
    </FullScreenSheet>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 }, hidden: { display: 'none' } });
