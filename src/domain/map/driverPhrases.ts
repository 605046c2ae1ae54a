import type { Trip } from '../models';
import { getTripCoordinates } from '../trips/destination';
import { isInLocalArea } from './geometry';
import type { SegmentLocation } from './segmentLocations';

/** "Please take me to this address", for countries where drivers share one main language. */
const DRIVER_PHRASES = [
  { countries: 'AE EG JO KW MA OM QA SA TN', text: 'من فضلك، خذني إلى هذا العنوان' },
  { countries: 'CZ', text: 'Odvezte mě prosím na tuto adresu' },
  { countries: 'AT DE', text: 'Bitte fahren Sie mich zu dieser Adresse' },
  { countries: 'GR CY', text: 'Παρακαλώ, πηγαίνετέ με σε αυτή τη διεύθυνση' },
  { countries: 'AU GB IE NZ SG US', text: 'Please take me to this address' },
  {
    countries: 'AR BO CL CO CR CU DO EC ES GT MX PA PE UY',
    text: 'Por favor, lléveme a esta dirección',
  },
  { countries: 'FR MC', text: 'Conduisez-moi à cette adresse, s’il vous plaît' },
  { countries: 'ID', text: 'Tolong antar saya ke alamat ini' },
  { countries: 'IT', text: 'Mi porti a questo indirizzo, per favore' },
  { countries: 'JP', text: 'この住所までお願いします' },
  { countries: 'KR', text: '이 주소로 가 주세요' },
  { countries: 'NL', text: 'Wilt u mij naar dit adres brengen?' },
  { countries: 'PL', text: 'Proszę zawieźć mnie pod ten adres' },
  { countries: 'BR PT', text: 'Por favor, leve-me a este endereço' },
  { countries: 'TH', text: 'กรุณาไปส่งที่อยู่นี้' },
  { countries: 'TR', text: 'Lütfen beni bu adrese götürün' },
  { countries: 'VN', text: 'Vui lòng đưa tôi đến địa chỉ này' },
  { countries: 'CN', text: '请带我去这个地址' },
  { countries: 'HK MO TW', text: '請帶我去這個地址' },
];

/** Only airports record their country; another location takes the trip's if it is near it. */
function findCountryCode(location: SegmentLocation, trip: Trip): string | null {
  const { flight } = location.segment;
  if (flight) return location.endpoint === 'start' ? flight.depCountryCode : flight.arrCountryCode;

  const destination = getTripCoordinates(trip);
  const isNearDestination =
    destination && location.coordinates && isInLocalArea(location.coordinates, destination);
  return isNearDestination ? trip.destinationCountryCode : null;
}

/** Returns the request to a driver in the language of `location`, or null if that is unknown. */
export function findDriverPhrase(location: SegmentLocation, trip: Trip): string | null {
  const countryCode = findCountryCode(location, trip);
  const phrase = DRIVER_PHRASES.find(({ countries }) =>
    countries.split(' ').some((code) => code === countryCode),
  );
  return phrase?.text ?? null;
}
