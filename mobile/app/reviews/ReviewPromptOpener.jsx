import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useFocusedRouteName } from '../navigation/useFocusedRouteName';
import { useReviewPrompt } from './queries';

// The prompt waits for one of these screens, so it never interrupts a form or a chat.
const INTERRUPTIBLE_ROUTE_NAMES = [
  'Feed',
  'Jobs',
  'Crew',
  'Messages',
  'Profile',
  'Contracts',
  'ContractDetail',
];

/** Opens the review form for a completed contract that the user has not been prompted for. */
export default function ReviewPromptOpener() {
  const navigation = useNavigation();
  const contractId = useReviewPrompt().data?.contractId;
  const canInterrupt = INTERRUPTIBLE_ROUTE_NAMES.includes(useFocusedRouteName());
  const openedContractIdsRef = useRef(new Set());

  useEffect(() => {
    if (!contractId || !canInterrupt || openedContractIdsRef.current.has(contractId)) return;
    openedContractIdsRef.current.add(contractId);
    navigation.navigate('ReviewPrompt', { contractId });
  }, [contractId, canInterrupt, navigation]);

  return null;
}
