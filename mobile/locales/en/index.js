import app from './app.json';
import applications from './applications.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import communities from './communities.json';
import contracts from './contracts.json';
import credentials from './credentials.json';
import crew from './crew.json';
import cv from './cv.json';
import daywork from './daywork.json';
import feed from './feed.json';
import form from './form.json';
import help from './help.json';
import jobs from './jobs.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import network from './network.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import organizations from './organizations.json';
import profiles from './profiles.json';
import recommendations from './recommendations.json';
import reviews from './reviews.json';
import rewards from './rewards.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import sites from './sites.json';
import wallet from './wallet.json';

export default {
  app,
  applications,
  auth,
  chat,
  common,
  communities,
  contracts,
  credentials,
  crew,
  cv,
  daywork,
  feed,
  form,
  help,
  jobs,
  moderation,
  navigation,
  network,
  notifications,
  onboarding,
  organizations,
  profiles,
  recommendations,
  reviews,
  rewards,
  saved,
  search,
  settings,
  sites,
  wallet,
};
