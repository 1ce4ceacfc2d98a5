import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { searchEntries } from '../../utils/searchEntries';
import { useConfigQuery } from '../auth/queries';
import ContactSupportRow from './ContactSupportRow';
import HelpArticle from './HelpArticle';

export default function HelpScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const config = useConfigQuery().data;
  const allArticles = t('help.articles', { returnObjects: true });
  const articles = searchEntries(allArticles, searchText, ({ question, answer }) => [
    question,
    `${question} ${answer}`,
  ]);

  const header = (
    <Header title={t('settings.help.title')}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('settings.help.search')} />
    </Header>
  );
  return (
    <Screen scroll header={header} offlineDetail={t('settings.help.offline')}>
      {articles.length > 0 ? (
        <Card divided>
          {articles.map((article) => (
            <HelpArticle key={article.question} article={article} />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('settings.help.emptyTitle')}
          message={t('settings.help.emptyMessage')}
        />
      )}
      {config ? (
        <Card divided>
          <ContactSupportRow email={config.supportEmail} />
        </Card>
      ) : null}
    </Screen>
  );
}
