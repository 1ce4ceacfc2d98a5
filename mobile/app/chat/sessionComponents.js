import ChatSync from './ChatSync';

export default [ChatSync];
