import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SkeletonRow from '../../components/SkeletonRow';

const SKELETON_COUNT = 6;

function PeopleSkeleton() {
  return (
    <View>
      <Skeleton width="45%" height={16} />
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </View>
  );
}

/**
 * Replaces a site screen while the site list loads, has failed or is empty.
 *
 * @param {object} props Other props go to `Header`.
 * @param {ReturnType<typeof import('./queries').useSites>} props.query
 * @param {string} props.titleKey
 * @param {'surface'|'background'} [props.background]
 * @param {number} [props.headerContentHeight] The height of what the loaded header has below its title.
 * @param {React.ComponentType} [props.skeletonComponent] Defaults to a list of people.
 */
export default function SitePlaceholderScreen({
  query,
  titleKey,
  background = 'surface',
  headerContentHeight = 0,
  skeletonComponent: BodySkeleton = PeopleSkeleton,
  ...headerProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <Header title={t(titleKey)} {...headerProps}>
      {headerContentHeight > 0 && query.isLoading ? <Skeleton height={headerContentHeight} /> : null}
    </Header>
  );
  const action = {
    label: t('sites.firstRun.action'),
    icon: 'add',
    onPress: () => navigation.navigate('NewSite'),
  };

  return (
    <Screen scroll background={background} header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<BodySkeleton />}>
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
}
