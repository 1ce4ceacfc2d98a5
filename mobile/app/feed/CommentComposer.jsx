import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '../../components/form';
import MessageComposer from '../../components/MessageComposer';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useCreateComment } from './mutations';

/** @param {{postId: string, inputRef: React.Ref}} props */
export default function CommentComposer({ postId, inputRef }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const createComment = useCreateComment(postId);
  useDiscardGuard(draft.trim() !== '');

  function handleSent() {
    setDraft('');
    Keyboard.dismiss();
  }

  const handleSend = useOnlineAction((text) => createComment.mutate(text, { onSuccess: handleSent }));

  return (
    <MessageComposer
      ref={inputRef}
      label={t('feed.comments.add')}
      sendLabel={t('feed.comments.send')}
      value={draft}
      isSending={createComment.isPending}
      onChangeText={setDraft}
      onSend={handleSend}
    />
  );
}
