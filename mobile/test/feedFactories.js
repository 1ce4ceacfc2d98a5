import { createUserSummary } from './factories';

export function createPost(overrides) {
  return {
    kind: 'post',
    id: 'post-1',
    author: createUserSummary(),
    community: null,
    text: 'Who does ENG1 medicals near Antibes?',
    photoUrl: null,
    liked: false,
    likeCount: 2,
    commentCount: 0,
    createdAt: '2027-03-01T12:00:00Z',
    ...overrides,
  };
}
