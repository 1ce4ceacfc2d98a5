import { useEffect } from 'react';

import { useUnreadCounts } from '../../context/UnreadCountsContext';
import { useIsOnline } from '../../stores/connectivity';
import { useFocusedRouteValue } from '../navigation/useFocusedRouteName';
import { useMarkSubjectRead } from './queries';
import { getSubject } from './subjects';

// The screens of these subjects show everything that their notifications say.
const SUBJECTS = ['applicants', 'contract', 'post', 'urgent_responses'].map(getSubject);

function getSubjectId(focusedRoute) {
  const subject = SUBJECTS.find(({ route }) => route === focusedRoute?.name);
  return subject && focusedRoute.params?.[subject.idParam];
}

/** Marks the notifications about the focused screen's subject read, including those that arrive later. */
export default function SubjectReadMarker() {
  const subjectId = useFocusedRouteValue(getSubjectId);
  const unreadCount = useUnreadCounts().notifications;
  const isOnline = useIsOnline();
  const { mutate: markSubjectRead } = useMarkSubjectRead();

  useEffect(() => {
    if (subjectId && unreadCount > 0 && isOnline) markSubjectRead(subjectId);
  }, [isOnline, markSubjectRead, subjectId, unreadCount]);

  return null;
}
