import { commonMessages } from './messages/common';
import { homeMessages } from './messages/home';
import { pairingMessages } from './messages/pairing';
import { playersMessages } from './messages/players';
import { premiumMessages } from './messages/premium';
import { rosterMessages } from './messages/roster';
import { scheduleMessages } from './messages/schedule';
import { settingsMessages } from './messages/settings';
import { setupMessages } from './messages/setup';
import { shareMessages } from './messages/share';
import { surfacesMessages } from './messages/surfaces';
import { tallyMessages } from './messages/tally';
import { weatherMessages } from './messages/weather';

export const catalog = {
  common: commonMessages,
  home: homeMessages,
  pairing: pairingMessages,
  players: playersMessages,
  premium: premiumMessages,
  roster: rosterMessages,
  schedule: scheduleMessages,
  settings: settingsMessages,
  setup: setupMessages,
  share: shareMessages,
  surfaces: surfacesMessages,
  tally: tallyMessages,
  weather: weatherMessages,
};

type Catalog = typeof catalog;

export type MessageKey = {
  [Area in keyof Catalog]: `${Area}.${keyof Catalog[Area]['en'] & string}`;
}[keyof Catalog];
