import type { RuntimeServices } from '../stores/appRuntime';
import type { LocationService } from './location/locationService';
import type { MapViewComponent } from './map/mapView';
import type { TimePicker } from './timePicker/TimePicker';

/** The device services of the app. The phone, the preview and tests each pass their own. */
export interface PlatformServices extends RuntimeServices {
  MapView: MapViewComponent;
  isMapAvailable: boolean;
  location: LocationService;
  TimePicker: TimePicker;
}
