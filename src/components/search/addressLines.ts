import { splitAddress } from '../../domain/map/segmentLocations';
import type { Address } from '../../domain/models';
import { getAddressAfterName } from '../../domain/search/selections';

/** Returns the two lines of an address row: its name or street, then the rest. */
export function getAddressLines(location: Pick<Address, 'name' | 'address'>): {
  title: string;
  subtitle?: string;
} {
  if (location.name) {
    return { title: location.name, subtitle: getAddressAfterName(location) ?? undefined };
  }
  const { firstLine, secondLine } = splitAddress(location.address);
  return { title: firstLine, subtitle: secondLine ?? undefined };
}
