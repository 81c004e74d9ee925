import type { en } from '../en';
import activity from './activity.json';
import common from './common.json';
import deviceDetail from './deviceDetail.json';
import devices from './devices.json';
import launch from './launch.json';
import notices from './notices.json';
import pairing from './pairing.json';
import paywall from './paywall.json';
import request from './request.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import signIn from './signIn.json';
import sshHosts from './sshHosts.json';
import validation from './validation.json';

export const de: typeof en = {
  activity,
  common,
  deviceDetail,
  devices,
  launch,
  notices,
  pairing,
  paywall,
  request,
  settings,
  shortcuts,
  signIn,
  sshHosts,
  validation,
};
