import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { number, object } from 'yup';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {
  applyServerErrors,
  createMessage,
  createTextRule,
  FormError,
  TextField,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../components/form';
import Header from '../../components/Header';
import OnlineButton from '../../components/OnlineButton';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { MAX_REVIEW_LENGTH } from '../../config/limits';
import { useToast } from '../../context/OverlayContext';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useCreateReview } from './queries';
import StarsField from './StarsField';

const schema = object({
  stars: number().min(1, createMessage('reviews.prompt.starsRequired')),
  text: createTextRule(MAX_REVIEW_LENGTH),
});

/** @param {{contractId: string, reviews: import('../../services/api/schema').ContractReviews}} props */
export default function ReviewForm({ contractId, reviews }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const createReview = useCreateReview(contractId);
  const form = useValidatedForm(schema, { stars: 0, text: '' });
  const { control, formState } = form;
  const clearDraft = useFormDraft(`review.${contractId}`, form);
  const disableGuard = useDiscardGuard(formState.isDirty, clearDraft);
  const { subject, title, startDate, endDate } = reviews;
  const subjectRole = reviews.subjectIsCrew ? 'crew' : 'employer';

  const handlePost = form.handleSubmit(async (review) => {
    try {
      await createReview.mutateAsync(review);
      clearDraft();
      disableGuard();
      showToast(t('reviews.prompt.posted'), { tone: 'success' });
      navigation.goBack();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      <ButtonRow>
        <Button variant="secondary" label={t('reviews.prompt.dismiss')} onPress={() => navigation.goBack()} />
        <OnlineButton
          label={t('reviews.prompt.submit')}
          loading={formState.isSubmitting}
          onPress={handlePost}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={<Header leading="close" title={t('reviews.prompt.title')} />}
      footer={footer}
    >
      <View style={styles.subject}>
        <Avatar user={subject} size={80} showOnline={false} />
        <Pill
          tone="success"
          icon="checkmark-circle"
          label={t('reviews.prompt.completed')}
          style={styles.pill}
        />
        <Text role="heading" aria-level={2} variant="titleLarge" align="center">
          {t(`reviews.prompt.${subjectRole}Question`, { name: subject.name })}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {joinDetails(title, formatDateRange(startDate, endDate))}
        </Text>
      </View>
      <StarsField control={control} name="stars" label={t('reviews.prompt.rating')} />
      <TextField
        multiline
        optional
        control={control}
        name="text"
        label={t('reviews.prompt.text')}
        placeholder={t(`reviews.prompt.${subjectRole}Placeholder`)}
        hint={t('reviews.prompt.hint')}
        limit={MAX_REVIEW_LENGTH}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { maxWidth: 300, alignSelf: 'center', alignItems: 'center', gap: 8, marginTop: 12 },
  pill: { alignSelf: 'center', marginTop: 4 },
});
