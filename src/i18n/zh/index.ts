import { account } from './account';
import { alarms } from './alarms';
import { authentication } from './authentication';
import { codes } from './codes';
import { common } from './common';
import { drivers } from './drivers';
import { errors } from './errors';
import { format } from './format';
import { geofences } from './geofences';
import { home } from './home';
import { map } from './map';
import { navigation } from './navigation';
import { notices } from './notices';
import { notifications } from './notifications';
import { plateSearch } from './plateSearch';
import { playback } from './playback';
import { sharing } from './sharing';
import { sos } from './sos';
import { sosDesk } from './sosDesk';
import { tracking } from './tracking';
import { vehicleForm } from './vehicleForm';
import { vehicles } from './vehicles';

export const zh = {
  account,
  alarms,
  authentication,
  codes,
  common,
  drivers,
  errors,
  format,
  geofences,
  home,
  map,
  navigation,
  notices,
  notifications,
  plateSearch,
  playback,
  sharing,
  sos,
  sosDesk,
  tracking,
  vehicleForm,
  vehicles,
};
