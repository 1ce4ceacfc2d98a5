import { TAB_ICONS } from './routes';

export const MENU_SECTIONS = [
  ['Feed', 'Jobs', 'Crew', 'Messages'].map((routeName) => ({ routeName, icon: TAB_ICONS[routeName] })),
  [
    { routeName: 'Wallet', icon: 'wallet' },
    { routeName: 'Rewards', icon: 'trophy' },
    { routeName: 'Network', icon: 'share-social' },
    { routeName: 'Communities', icon: 'earth' },
  ],
  [
    { routeName: 'Visitors', icon: 'id-card' },
    { routeName: 'CheckIn', icon: 'log-in' },
  ],
  [{ routeName: 'Settings', icon: 'settings' }],
];

export const SHORTCUTS_BY_MODE = {
  crew: [
    { routeName: 'MyApplications', icon: 'paper-plane' },
    { routeName: 'Contracts', icon: 'document-text' },
    { routeName: 'Saved', icon: 'bookmark' },
  ],
  employer: [
    { routeName: 'MyJobs', icon: 'clipboard' },
    { routeName: 'Contracts', icon: 'document-text' },
    { routeName: 'Shortlist', icon: 'bookmark' },
  ],
};
