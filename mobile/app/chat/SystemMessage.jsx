import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';
import { getSystemMessageText } from '../contracts/getSystemMessageText';

/**
 * A contract step. It opens the contract.
 *
 * @param {{message: import('../../services/api/schema').ChatMessage, isOwn: boolean, peerName?: string}} props
 */
export default function SystemMessage({ message, isOwn, peerName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      hitSlop={6}
      onPress={() => navigation.navigate('ContractDetail', { contractId: message.contractId })}
      style={styles.pill}
    >
      <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
        {getSystemMessageText({
          code: message.systemCode,
          isOwn,
          actorName: peerName ?? t('chat.unknownPeer'),
        })}
      </Text>
      <Icon name="chevron-forward" size={13} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  pill: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    marginVertical: 3,
    paddingVertical: 8,
    paddingRight: 10,
    paddingLeft: 14,
    borderRadius: radii.bubble,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexShrink: 1 },
}));
