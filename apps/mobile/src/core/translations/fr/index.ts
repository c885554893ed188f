import alarms from './alarms.json';
import alerts from './alerts.json';
import assets from './assets.json';
import auth from './auth.json';
import common from './common.json';
import documents from './documents.json';
import feedback from './feedback.json';
import guides from './guides.json';
import logbook from './logbook.json';
import map from './map.json';
import more from './more.json';
import navigation from './navigation.json';
import overview from './overview.json';
import plannedWork from './plannedWork.json';
import points from './points.json';
import support from './support.json';
import sync from './sync.json';
import workOrders from './workOrders.json';

export const fr = {
  alarms,
  alerts,
  assets,
  auth,
  common,
  documents,
  feedback,
  guides,
  logbook,
  map,
  more,
  navigation,
  overview,
  plannedWork,
  points,
  support,
  sync,
  workOrders,
};
