import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDiscardGuard } from '../../components/form';
import IconButton from '../../components/IconButton';
import MessageInput from '../../components/MessageInput';
import Note from '../../components/Note';
import { MAX_LONG_TEXT_LENGTH } from '../../config/limits';
import { countCodePoints } from '../../utils/countCodePoints';
import { useOnlineAction } from '../../utils/useOnlineAction';
import { useCreateComment } from './mutations';

/** @param {{postId: string, inputRef: React.Ref}} props */
export default function CommentComposer({ postId, inputRef }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const createComment = useCreateComment(postId);
  const text = draft.trim();
  const excessLength = countCodePoints(text) - MAX_LONG_TEXT_LENGTH;
  useDiscardGuard(text !== '');

  function handleSent() {
    setDraft('');
    Keyboard.dismiss();
  }

  const sendComment = useOnlineAction(() => createComment.mutate(text, { onSuccess: handleSent }));

  return (
    <>
      {excessLength > 0 ? (
        <Note role="alert" tone="danger" icon="alert-circle">
          {t('feed.comments.tooLong', { count: excessLength })}
        </Note>
      ) : null}
      <View style={styles.row}>
        <MessageInput
          ref={inputRef}
          label={t('feed.comments.add')}
          value={draft}
          readOnly={createComment.isPending}
          onChangeText={setDraft}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('feed.comments.send')}
          disabled={text === '' || excessLength > 0 || createComment.isPending}
          onPress={sendComment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
});
