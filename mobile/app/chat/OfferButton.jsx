import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { createStyles } from '../../context/ThemeContext';
import { useIsOnline } from '../../stores/connectivity';
import { useOnlineAction } from '../../utils/useOnlineAction';

/** @param {{peerId: string, isCompact: boolean}} props `isCompact` hides the label, to widen the input. */
export default function OfferButton({ peerId, isCompact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openComposer = useOnlineAction(
    () => navigation.navigate('OfferComposer', { userId: peerId }),
    t('contracts.offer.offline'),
  );
  const buttonProps = {
    icon: 'document-text-outline',
    label: t('chat.composer.offer'),
    onPress: openComposer,
  };

  return isCompact ? (
    <IconButton
      variant={isOnline ? 'secondary' : 'muted'}
      color={isOnline ? 'primaryText' : 'textTertiary'}
      style={styles.round}
      {...buttonProps}
    />
  ) : (
    <Button round size="small" variant="secondary" dimmed={!isOnline} {...buttonProps} />
  );
}

const useStyles = createStyles(({ radii }) => ({
  round: { borderRadius: radii.round },
}));
