import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useSelectedSite } from './useSelectedSite';

/**
 * Passes the selected site to `SiteScreen` as `site`. Until there is one, it shows the state of the site list
 * or the first-run screen.
 *
 * @param {React.ComponentType} SiteScreen
 * @param {{titleKey: string, leading?: 'menu'|'back'}} headerOptions
 */
export function withSelectedSite(SiteScreen, { titleKey, leading }) {
  return function SelectedSiteScreen(screenProps) {
    const { t } = useTranslation();
    const { query, site } = useSelectedSite();
    if (site) return <SiteScreen key={site.id} site={site} {...screenProps} />;

    const action = {
      label: t('sites.firstRun.action'),
      icon: 'add',
      onPress: () => screenProps.navigation.navigate('NewSite'),
    };
    return (
      <Screen scroll header={<Header leading={leading} title={t(titleKey)} />} onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              title={t('sites.firstRun.title')}
              message={t('sites.firstRun.message')}
              action={action}
            />
          )}
        </QueryView>
      </Screen>
    );
  };
}
