import alerts from './alerts.json';
import auth from './auth.json';
import booking from './booking.json';
import common from './common.json';
import destinations from './destinations.json';
import errors from './errors.json';
import flightEditor from './flightEditor.json';
import flights from './flights.json';
import format from './format.json';
import history from './history.json';
import map from './map.json';
import route from './route.json';
import search from './search.json';
import segmentDetail from './segmentDetail.json';
import segmentEditor from './segmentEditor.json';
import settings from './settings.json';
import sync from './sync.json';
import trips from './trips.json';

export const translation = {
  alerts,
  auth,
  booking,
  common,
  destinations,
  errors,
  flightEditor,
  flights,
  format,
  history,
  map,
  route,
  search,
  segmentDetail,
  segmentEditor,
  settings,
  sync,
  trips,
};
