import { i18n } from '../../i18n/i18n';
import { buildSegment } from '../../testing/factories';
import { getSegmentTitle } from '../useSegmentTitle';

const endAddress = 'Hotel Azulejo, Rua Garrett 64, 1200-204 Lisboa, Portugal';

test('a taxi that is titled with its drop-off is told apart from the hotel', () => {
  const taxi = buildSegment({ type: 'taxi', title: 'Hotel Azulejo', endAddress });

  expect(getSegmentTitle(i18n.t, taxi)).toBe('Taxi to Hotel Azulejo');
});

test('a taxi keeps a title that the user wrote', () => {
  const taxi = buildSegment({ type: 'taxi', title: 'Airport transfer', endAddress });

  expect(getSegmentTitle(i18n.t, taxi)).toBe('Airport transfer');
});
