import { signedInScreens } from './screens';

/** Maps each tab's route name to its Ionicons name, in tab bar order. */
export const TAB_ICONS = {
  Feed: 'compass',
  Jobs: 'briefcase',
  Crew: 'people',
  Messages: 'chatbubbles',
  Profile: 'person-circle',
};

export const TABS_ROUTE_NAME = 'Tabs';
export const TAB_ROUTE_NAMES = Object.keys(TAB_ICONS);
export const STACK_ROUTE_NAMES = Object.keys(signedInScreens).filter((name) => !(name in TAB_ICONS));
