import accounts from './accounts.json'
import admin from './admin.json'
import adverseEvents from './adverseEvents.json'
import audit from './audit.json'
import calls from './calls.json'
import chemists from './chemists.json'
import common from './common.json'
import contentAdmin from './contentAdmin.json'
import doctors from './doctors.json'
import errors from './errors.json'
import geofences from './geofences.json'
import home from './home.json'
import imports from './imports.json'
import library from './library.json'
import location from './location.json'
import map from './map.json'
import more from './more.json'
import planner from './planner.json'
import presenter from './presenter.json'
import rcpa from './rcpa.json'
import reports from './reports.json'
import samples from './samples.json'
import sync from './sync.json'
import team from './team.json'

export const en = {
  accounts,
  admin,
  adverseEvents,
  audit,
  calls,
  chemists,
  common,
  contentAdmin,
  doctors,
  errors,
  geofences,
  home,
  imports,
  library,
  location,
  map,
  more,
  planner,
  presenter,
  rcpa,
  reports,
  samples,
  sync,
  team,
}
