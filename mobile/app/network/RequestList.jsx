import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import QueryList from '../../components/QueryList';
import SectionHeader from '../../components/SectionHeader';
import { useConnectionRequests } from './queries';
import RequestRow from './RequestRow';

export default function RequestList() {
  const { t } = useTranslation();
  const query = useConnectionRequests();

  function renderRequest({ item, index }) {
    const startsSection = item.status !== query.items[index - 1]?.status;
    return (
      <>
        {startsSection ? (
          <SectionHeader title={t(`network.requests.${item.status}`)} style={styles.section} />
        ) : null}
        <RequestRow user={item} />
      </>
    );
  }

  return (
    <QueryList
      variant="rows"
      query={query}
      empty={{
        art: 'empty-bottle',
        title: t('network.requests.emptyTitle'),
        message: t('network.requests.emptyMessage'),
      }}
      renderItem={renderRequest}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 16, paddingBottom: 2 },
});
