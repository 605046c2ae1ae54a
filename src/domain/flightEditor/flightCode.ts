export interface FlightCode {
  carrierCode: string;
  flightNumber: string;
}

// Three letters (ICAO), or two characters of which at most one is a digit (IATA).
const CARRIER_CODE_SOURCE = '[A-Z]{3}|[A-Z][A-Z0-9]|[0-9][A-Z]';
const CARRIER_CODE_PATTERN = new RegExp(`^(?:${CARRIER_CODE_SOURCE})$`);
const FULL_CODE_PATTERN = new RegExp(`^(${CARRIER_CODE_SOURCE})(\\d+)$`);
const FLIGHT_NUMBER_PATTERN = /^[1-9]\d{0,3}$/;
// Spaces, dashes and the invisible direction marks that text copied from an e-mail carries.
const SEPARATOR_PATTERN = /[\s.\-\u200b-\u200f\u2010-\u2015\u202a-\u202e]/g;

function normalizeCodeText(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

function splitFullCode(text: string): FlightCode | null {
  const [, carrierCode, flightNumber] = FULL_CODE_PATTERN.exec(text) ?? [];
  return carrierCode && flightNumber ? { carrierCode, flightNumber } : null;
}

/** Normalizes the two fields as typed. Either may hold a full code, such as "lh0042". */
export function normalizeFlightCode(typedCode: FlightCode): FlightCode {
  const carrierText = normalizeCodeText(typedCode.carrierCode);
  const numberText = normalizeCodeText(typedCode.flightNumber);
  const code = splitFullCode(numberText) ??
    splitFullCode(carrierText) ?? { carrierCode: carrierText, flightNumber: numberText };
  return { ...code, flightNumber: code.flightNumber.replace(/^0+(?=\d)/, '') };
}

export function isValidCarrierCode(carrierCode: string): boolean {
  return CARRIER_CODE_PATTERN.test(carrierCode);
}

export function isValidFlightNumber(flightNumber: string): boolean {
  return FLIGHT_NUMBER_PATTERN.test(flightNumber);
}
