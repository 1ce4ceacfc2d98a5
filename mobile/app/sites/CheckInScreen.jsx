import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, Field, FormError, PickerButton, useValidatedForm } from '../../components/form';
import Header from '../../components/Header';
import OnlineButton from '../../components/OnlineButton';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import { getFirstName } from '../../utils/names';
import CheckOutButton from './CheckOutButton';
import { getSiteIcon } from './formatting';
import { useCheckIn } from './mutations';
import OpenVisitCard from './OpenVisitCard';
import { useVisitor } from './queries';
import RulesAcknowledgement from './RulesAcknowledgement';
import { checkInSchema } from './schemas';
import SitePickerSheet from './SitePickerSheet';
import VisitorField from './VisitorField';

function getFormValues(site, visitor) {
  return {
    visitorId: visitor?.id ?? null,
    role: site.roles.includes(visitor?.lastRole) ? visitor.lastRole : site.roles[0],
    displayedRules: site.rules,
    rulesAcknowledged: false,
  };
}

/** @param {{site: import('../../services/api/schema').SiteDetail, navigation: object, route: object}} props */
export default function CheckInScreen({ site, navigation, route }) {
  const { t } = useTranslation();
  const [visitorId, setVisitorId] = useState(route.params?.visitorId);
  const [isSitePickerOpen, setIsSitePickerOpen] = useState(false);
  const visitorQuery = useVisitor(site.id, visitorId);
  const visitor = visitorQuery.data;
  const checkIn = useCheckIn(site.id);
  // A change in `values` resets the form, so another visitor or rule text needs a new acknowledgement.
  const values = getFormValues(site, visitor);
  const { control, formState, handleSubmit } = useValidatedForm(checkInSchema, values, { values });
  const scrollRef = useRef(null);
  const isAcknowledgementMissing = Boolean(visitor && formState.errors.rulesAcknowledged);

  // A long rule list pushes the checkbox and its error off the screen.
  useEffect(() => {
    if (isAcknowledgementMissing) scrollRef.current.scrollToEnd({ animated: false });
  }, [isAcknowledgementMissing]);

  function handleCheckedIn() {
    if (route.params?.visitorId) navigation.goBack();
    else setVisitorId(undefined);
  }

  const exportButton = (
    <TextButton
      icon="share-outline"
      label={t('sites.log.export')}
      onPress={() => navigation.navigate('VisitorLog', { siteId: site.id })}
    />
  );
  const footer = visitor?.openCheckIn ? (
    <CheckOutButton siteId={site.id} checkIn={visitor.openCheckIn} size="regular" variant="primary" />
  ) : (
    <>
      <FormError control={control} summary />
      <OnlineButton
        icon="log-in-outline"
        label={
          visitor
            ? t('sites.checkIn.actionWithName', { name: getFirstName(visitor.name) })
            : t('sites.checkIn.action')
        }
        loading={checkIn.isPending}
        onPress={handleSubmit((request) => checkIn.mutate(request, { onSuccess: handleCheckedIn }))}
      />
    </>
  );

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      background="surface"
      header={<Header title={t('sites.checkIn.title')} actions={exportButton} />}
      offlineDetail={t('sites.offlineDetail')}
      footer={footer}
    >
      <Field label={t('sites.checkIn.site')}>
        <PickerButton
          icon={getSiteIcon(site)}
          label={t('sites.checkIn.site')}
          value={site.name}
          onPress={() => setIsSitePickerOpen(true)}
        />
      </Field>
      <VisitorField
        siteId={site.id}
        visitorQuery={visitorQuery}
        error={formState.errors.visitorId?.message}
        onChange={setVisitorId}
      />
      {visitor?.openCheckIn ? (
        <OpenVisitCard checkIn={visitor.openCheckIn} today={site.today} />
      ) : (
        <>
          <ChoiceField
            control={control}
            name="role"
            label={t('sites.checkIn.role')}
            options={site.roles.map((role) => ({ value: role, label: role }))}
          />
          {site.rules.length > 0 ? <RulesAcknowledgement control={control} rules={site.rules} /> : null}
        </>
      )}
      <SitePickerSheet visible={isSitePickerOpen} onClose={() => setIsSitePickerOpen(false)} />
    </Screen>
  );
}
