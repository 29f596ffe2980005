import type { Services } from '../services';
import { createOpenMeteoSource, OPEN_METEO_BASE_URL } from '../weather/openMeteo';
import { createDatabaseFile } from './databaseFile';
import { files } from './files';
import { location } from './location';
import { printer } from './printer';
import { barometer, inclinometer } from './sensors';
import { keepAwake, system } from './system';
import { systemClock } from './systemClock';
import { widget } from './widget';

export { registerAndroidWidgetTask } from './androidWidget';

export function createDeviceServices(): Services {
  return {
    databaseFile: createDatabaseFile(),
    clock: systemClock,
    location,
    weather: createOpenMeteoSource(fetch, OPEN_METEO_BASE_URL),
    barometer,
    inclinometer,
    widget,
    printer,
    files,
    keepAwake,
    system,
  };
}
