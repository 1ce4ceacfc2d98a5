import { createQueryClient } from '../../services/queryClient';
import { createMessage } from '../../test/chatFactories';
import { cacheMessages } from './messageCache';

it('replaces a cached message that staff have since removed', () => {
  const queryClient = createQueryClient();
  const removedMessage = createMessage(1, { body: '', removed: true });
  cacheMessages(queryClient, 'user-tom', [createMessage(1)]);

  expect(cacheMessages(queryClient, 'user-tom', [removedMessage])).toEqual([removedMessage]);
});
