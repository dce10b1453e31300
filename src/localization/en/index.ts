import alerts from './alerts.json';
import auth from './auth.json';
import charts from './charts.json';
import common from './common.json';
import errors from './errors.json';
import locations from './locations.json';
import motorDetail from './motorDetail.json';
import motorForm from './motorForm.json';
import motors from './motors.json';
import notifications from './notifications.json';
import sensors from './sensors.json';
import settings from './settings.json';
import sync from './sync.json';
import wizard from './wizard.json';

export const en = {
  alerts,
  auth,
  charts,
  common,
  errors,
  locations,
  motorDetail,
  motorForm,
  motors,
  notifications,
  sensors,
  settings,
  sync,
  wizard,
};
