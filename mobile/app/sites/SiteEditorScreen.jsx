import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import {
  applyServerErrors,
  FormError,
  TextField,
  useDiscardGuard,
  useValidatedForm,
} from '../../components/form';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useUserId } from '../../stores/session';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import OrganizationField from '../organizations/OrganizationField';
import { useSaveSite } from './mutations';
import RolesField from './RolesField';
import RulesField from './RulesField';
import { siteSchema, splitRules } from './schemas';
import TimeZoneField from './TimeZoneField';
import { setLastSiteId } from './useSelectedSite';

function getFormValues(site, defaultRoles) {
  return {
    name: site?.name ?? '',
    organizationId: site?.organization?.id ?? null,
    timeZone: site?.timeZone ?? getDeviceTimeZone(),
    rules: (site?.rules ?? ['']).map((text) => ({ text })),
    roles: site?.roles ?? defaultRoles,
    newRole: '',
  };
}

function getSiteInput({ rules, roles, newRole, ...values }) {
  return {
    ...values,
    rules: rules.flatMap(({ text }) => splitRules(text)),
    roles: [...roles, newRole].filter(Boolean),
  };
}

/**
 * Edits `site`, or creates a site when it is undefined.
 *
 * @param {{site?: import('../../services/api/schema').SiteDetail, navigation: object}} props
 */
export default function SiteEditorScreen({ site, navigation }) {
  const { t } = useTranslation();
  const viewerId = useUserId();
  const saveSite = useSaveSite(site?.id);
  const form = useValidatedForm(
    siteSchema,
    getFormValues(site, t('sites.editor.defaultRoles', { returnObjects: true })),
  );
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);
  const isOwner = !site || site.ownerId === viewerId;

  const handleSave = form.handleSubmit(async (values) => {
    try {
      const { id: siteId } = await saveSite.mutateAsync(getSiteInput(values));
      disableGuard();
      setLastSiteId(siteId);
      navigation.popTo('Visitors', { siteId });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} summary />
      <Button
        label={site ? t('sites.editor.save') : t('sites.editor.create')}
        loading={formState.isSubmitting}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={
        <Header leading="close" title={site ? t('sites.editor.editTitle') : t('sites.editor.newTitle')} />
      }
      footer={footer}
    >
      <TextField
        control={control}
        name="name"
        label={t('sites.editor.name')}
        placeholder={t('sites.editor.namePlaceholder')}
        autoCapitalize="words"
      />
      {isOwner ? (
        <OrganizationField
          optional
          control={control}
          name="organizationId"
          hint={t('sites.editor.organizationHint')}
        />
      ) : null}
      <TimeZoneField control={control} />
      <RolesField form={form} />
      <RulesField control={control} />
    </Screen>
  );
}
